package api

import (
	"context"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/model"
)

func (h *accountHandlers) SendSignInLink(
	ctx context.Context, request openapi.SendSignInLinkRequestObject,
) (openapi.SendSignInLinkResponseObject, error) {
	return openapi.SendSignInLink204Response{}, h.signInCodes.SendCode(ctx, request.Body.Email)
}

func (*accountHandlers) OpenSignInLink(
	_ context.Context, request openapi.OpenSignInLinkRequestObject,
) (openapi.OpenSignInLinkResponseObject, error) {
	page, err := auth.RenderOpenPage(request.Params.Token)
	if err != nil {
		return nil, err
	}
	return openapi.OpenSignInLink200TextHTMLResponse{Body: page, ContentLength: int64(page.Len())}, nil
}

func (h *accountHandlers) VerifySignIn(
	ctx context.Context, request openapi.VerifySignInRequestObject,
) (openapi.VerifySignInResponseObject, error) {
	email, err := h.redeemCredential(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	user, err := h.accounts.FindOrCreateUser(ctx, email, getOptionalString(request.Body.TimeZone))
	if err != nil {
		return nil, err
	}
	result, err := h.startSession(ctx, user, request.Body.DeviceName)
	return openapi.VerifySignIn200JSONResponse(result), err
}

func (h *accountHandlers) redeemCredential(ctx context.Context, body openapi.SignInVerification) (email string, err error) {
	switch {
	case body.Token != nil:
		return h.signInCodes.RedeemToken(ctx, *body.Token)
	case body.Email != nil && body.Code != nil:
		return h.signInCodes.RedeemCode(ctx, *body.Email, *body.Code)
	default:
		return "", apperror.Invalid("body must have token, or email with code")
	}
}

func (h *accountHandlers) SignInWithApple(
	ctx context.Context, request openapi.SignInWithAppleRequestObject,
) (openapi.SignInWithAppleResponseObject, error) {
	appleUser, err := h.providers.AppleSignIn.VerifyCredential(ctx, auth.AppleCredential{
		IdentityToken:     request.Body.IdentityToken,
		AuthorizationCode: request.Body.AuthorizationCode,
		Nonce:             request.Body.Nonce,
	})
	if err != nil {
		return nil, err
	}
	user, err := h.accounts.FindOrCreateAppleUser(ctx, appleUser, getOptionalString(request.Body.TimeZone))
	if err != nil {
		return nil, err
	}
	result, err := h.startSession(ctx, user, request.Body.DeviceName)
	return openapi.SignInWithApple200JSONResponse(result), err
}

func (h *accountHandlers) startSession(ctx context.Context, user model.User, deviceName *string) (openapi.SignInResult, error) {
	token, err := h.sessions.CreateSession(ctx, user.ID, getOptionalString(deviceName))
	return openapi.SignInResult{Token: token, User: ToUser(user, h.clock())}, err
}

func (h *accountHandlers) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	identity := getIdentity(ctx)
	return openapi.SignOut204Response{}, h.sessions.RevokeSession(ctx, identity.UserID, identity.SessionID)
}

func (h *accountHandlers) CreateSocketToken(
	ctx context.Context, _ openapi.CreateSocketTokenRequestObject,
) (openapi.CreateSocketTokenResponseObject, error) {
	token, err := h.sessions.CreateSocketToken(getIdentity(ctx))
	return openapi.CreateSocketToken200JSONResponse{Token: token}, err
}

func getOptionalString(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}
