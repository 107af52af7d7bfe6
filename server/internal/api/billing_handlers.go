package api

import (
	"context"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

func (h *accountHandlers) VerifyReceipt(
	ctx context.Context, request openapi.VerifyReceiptRequestObject,
) (openapi.VerifyReceiptResponseObject, error) {
	userID := getUserID(ctx)
	if err := h.billing.RedeemReceipt(ctx, userID, model.Store(request.Body.Store), request.Body.Receipt); err != nil {
		return nil, err
	}
	user, err := h.accounts.GetUser(ctx, userID)
	return openapi.VerifyReceipt200JSONResponse(ToUser(user, h.clock())), err
}

func (h *accountHandlers) ReceiveAppleNotification(
	ctx context.Context, request openapi.ReceiveAppleNotificationRequestObject,
) (openapi.ReceiveAppleNotificationResponseObject, error) {
	reports, err := h.providers.AppleNotifications.VerifyNotification(ctx, request.Body.SignedPayload)
	if err != nil {
		return nil, err
	}
	for _, report := range reports {
		if err := h.billing.ApplyNotification(ctx, report); err != nil {
			return nil, err
		}
	}
	return openapi.ReceiveAppleNotification200Response{}, nil
}
