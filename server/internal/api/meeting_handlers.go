package api

import (
	"context"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

func (h *mediaHandlers) ListMeetings(
	ctx context.Context, request openapi.ListMeetingsRequestObject,
) (openapi.ListMeetingsResponseObject, error) {
	meetings, err := h.meetings.List(ctx, getUserID(ctx), request.Params)
	return openapi.ListMeetings200JSONResponse(model.ConvertAll(meetings)), err
}

func (h *mediaHandlers) CreateMeeting(
	ctx context.Context, request openapi.CreateMeetingRequestObject,
) (openapi.CreateMeetingResponseObject, error) {
	meeting, err := h.meetings.Create(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.CreateMeeting200JSONResponse(meeting.ToAPI()), err
}

func (h *mediaHandlers) UpdateMeeting(
	ctx context.Context, request openapi.UpdateMeetingRequestObject,
) (openapi.UpdateMeetingResponseObject, error) {
	meeting, err := h.meetings.Update(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.UpdateMeeting200JSONResponse(meeting.ToAPI()), err
}

func (h *mediaHandlers) DeleteMeeting(
	ctx context.Context, request openapi.DeleteMeetingRequestObject,
) (openapi.DeleteMeetingResponseObject, error) {
	return openapi.DeleteMeeting204Response{}, h.meetings.Delete(ctx, getUserID(ctx), request.ID)
}

func (h *mediaHandlers) SaveMeetingNotes(
	ctx context.Context, request openapi.SaveMeetingNotesRequestObject,
) (openapi.SaveMeetingNotesResponseObject, error) {
	meeting, err := h.meetings.SaveNotes(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.SaveMeetingNotes200JSONResponse(meeting.ToAPI()), err
}

func (h *mediaHandlers) UploadMeetingAudio(
	ctx context.Context, request openapi.UploadMeetingAudioRequestObject,
) (openapi.UploadMeetingAudioResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	meeting, err := h.meetings.StoreAudio(ctx, getUserID(ctx), request.ID, part)
	return openapi.UploadMeetingAudio202JSONResponse(meeting.ToAPI()), err
}

func (h *mediaHandlers) GetMeetingAudio(
	ctx context.Context, request openapi.GetMeetingAudioRequestObject,
) (openapi.GetMeetingAudioResponseObject, error) {
	download, err := h.meetings.FindAudio(ctx, getUserID(ctx), request.ID)
	return newDownloadResponse(ctx, download), err
}

func (h *mediaHandlers) ProcessMeeting(
	ctx context.Context, request openapi.ProcessMeetingRequestObject,
) (openapi.ProcessMeetingResponseObject, error) {
	meeting, err := h.meetings.RequestProcessing(ctx, getUserID(ctx), request.ID)
	return openapi.ProcessMeeting202JSONResponse(meeting.ToAPI()), err
}
