package events

import (
	"context"
	"encoding/json"

	"github.com/redis/go-redis/v9"
)

// Subscriber receives the events of every process. Its methods must not block.
type Subscriber interface {
	HandleEvent(event Event)
	// HandleGap is called each time the subscription starts: earlier events may have been missed.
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
			switch message := received.(type) {
			case *redis.Subscription:
				for _, subscriber := range subscribers {
					subscriber.HandleGap()
				}
			case *redis.Message:
				b.deliverBatch(message.Payload, subscribers)
			}
		}
	}
}

func (b *Bus) deliverBatch(payload string, subscribers []Subscriber) {
	var batch []Event
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		b.logger.Error("decode event batch", "error", err)
		return
	}
	for _, event := range batch {
		for _, subscriber := range subscribers {
			subscriber.HandleEvent(event)
		}
	}
}
