package events

import (
	"context"
	"encoding/json"

	"github.com/redis/go-redis/v9"
)

// Subscriber receives the events of every process. Its methods must not block.
type Subscriber interface {
	HandleEvent(event Event)
	// HandleGap is called when events may have been missed: on each (re)subscription, and after a failed publish.
	HandleGap()
}

// Subscribe delivers events until ctx ends, and reconnects after a Redis outage.
func (b *Bus) Subscribe(ctx context.Context, subscribers ...Subscriber) error {
	subscription := b.client.Subscribe(ctx, b.channel)
	messages := subscription.ChannelWithSubscriptions(redis.WithChannelSize(bufferSize))
	for {
		select {
		case <-ctx.Done():
			return subscription.Close()
		case received := <-messages:
			switch typed := received.(type) {
			case *redis.Subscription:
				deliverMessage(message{IsGap: true}, subscribers)
			case *redis.Message:
				var content message
				if err := json.Unmarshal([]byte(typed.Payload), &content); err != nil {
					b.logger.Error("decode event message", "error", err)
					continue
				}
				deliverMessage(content, subscribers)
			}
		}
	}
}

func deliverMessage(content message, subscribers []Subscriber) {
	for _, subscriber := range subscribers {
		if content.IsGap {
			subscriber.HandleGap()
		}
		for _, event := range content.Events {
			subscriber.HandleEvent(event)
		}
	}
}
