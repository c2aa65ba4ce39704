import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchVenues: build.query<SearchVenuesApiResponse, SearchVenuesApiArg>({
      query: (queryArg) => ({
        url: `/venues`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          miles: queryArg.miles,
          q: queryArg.q,
          type: queryArg["type"],
          subject: queryArg.subject,
          open: queryArg.open,
          openDate: queryArg.openDate,
          freeAdmission: queryArg.freeAdmission,
          stepFree: queryArg.stepFree,
          sort: queryArg.sort,
          limit: queryArg.limit,
        },
      }),
    }),
    createVenue: build.mutation<CreateVenueApiResponse, CreateVenueApiArg>({
      query: (queryArg) => ({
        url: `/venues`,
        method: "POST",
        body: queryArg.venueCreate,
      }),
    }),
    suggestVenues: build.query<SuggestVenuesApiResponse, SuggestVenuesApiArg>({
      query: (queryArg) => ({
        url: `/venues/suggestions`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    getVenue: build.query<GetVenueApiResponse, GetVenueApiArg>({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}`,
      }),
    }),
    updateVenue: build.mutation<UpdateVenueApiResponse, UpdateVenueApiArg>({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}`,
        method: "PATCH",
        body: queryArg.venueUpdate,
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/places`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    getNearestPlace: build.query<
      GetNearestPlaceApiResponse,
      GetNearestPlaceApiArg
    >({
      query: (queryArg) => ({
        url: `/places/nearest`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    requestMagicLink: build.mutation<
      RequestMagicLinkApiResponse,
      RequestMagicLinkApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/magic-link`,
        method: "POST",
        body: queryArg.magicLinkRequest,
      }),
    }),
    inspectMagicLink: build.mutation<
      InspectMagicLinkApiResponse,
      InspectMagicLinkApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/magic-link/inspect`,
        method: "POST",
        body: queryArg.magicLinkToken,
      }),
    }),
    verifyMagicLink: build.mutation<
      VerifyMagicLinkApiResponse,
      VerifyMagicLinkApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/magic-link/verify`,
        method: "POST",
        body: queryArg.magicLinkToken,
      }),
    }),
    signInWithPassword: build.mutation<
      SignInWithPasswordApiResponse,
      SignInWithPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password`,
        method: "POST",
        body: queryArg.passwordCredentials,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.userUpdate,
      }),
    }),
    setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
      query: (queryArg) => ({
        url: `/me/password`,
        method: "PUT",
        body: queryArg.passwordUpdate,
      }),
    }),
    listAreas: build.query<ListAreasApiResponse, ListAreasApiArg>({
      query: () => ({ url: `/areas` }),
    }),
    createArea: build.mutation<CreateAreaApiResponse, CreateAreaApiArg>({
      query: (queryArg) => ({
        url: `/areas`,
        method: "POST",
        body: queryArg.areaCreate,
      }),
    }),
    deleteArea: build.mutation<DeleteAreaApiResponse, DeleteAreaApiArg>({
      query: (queryArg) => ({
        url: `/areas/${encodeURIComponent(String(queryArg.areaId))}`,
        method: "DELETE",
      }),
    }),
    listMyClaims: build.query<ListMyClaimsApiResponse, ListMyClaimsApiArg>({
      query: () => ({ url: `/claims` }),
    }),
    createClaim: build.mutation<CreateClaimApiResponse, CreateClaimApiArg>({
      query: (queryArg) => ({
        url: `/claims`,
        method: "POST",
        body: queryArg.claimCreate,
      }),
    }),
    listPendingClaims: build.query<
      ListPendingClaimsApiResponse,
      ListPendingClaimsApiArg
    >({
      query: () => ({ url: `/moderation/claims` }),
    }),
    approveClaim: build.mutation<ApproveClaimApiResponse, ApproveClaimApiArg>({
      query: (queryArg) => ({
        url: `/moderation/claims/${encodeURIComponent(String(queryArg.claimId))}/approve`,
        method: "POST",
      }),
    }),
    rejectClaim: build.mutation<RejectClaimApiResponse, RejectClaimApiArg>({
      query: (queryArg) => ({
        url: `/moderation/claims/${encodeURIComponent(String(queryArg.claimId))}/reject`,
        method: "POST",
        body: queryArg.claimRejection,
      }),
    }),
    createCorrection: build.mutation<
      CreateCorrectionApiResponse,
      CreateCorrectionApiArg
    >({
      query: (queryArg) => ({
        url: `/corrections`,
        method: "POST",
        body: queryArg.correctionCreate,
      }),
    }),
    listPendingCorrections: build.query<
      ListPendingCorrectionsApiResponse,
      ListPendingCorrectionsApiArg
    >({
      query: () => ({ url: `/moderation/corrections` }),
    }),
    applyCorrection: build.mutation<
      ApplyCorrectionApiResponse,
      ApplyCorrectionApiArg
    >({
      query: (queryArg) => ({
        url: `/moderation/corrections/${encodeURIComponent(String(queryArg.correctionId))}/apply`,
        method: "POST",
      }),
    }),
    dismissCorrection: build.mutation<
      DismissCorrectionApiResponse,
      DismissCorrectionApiArg
    >({
      query: (queryArg) => ({
        url: `/moderation/corrections/${encodeURIComponent(String(queryArg.correctionId))}/dismiss`,
        method: "POST",
      }),
    }),
    listOwnedVenues: build.query<
      ListOwnedVenuesApiResponse,
      ListOwnedVenuesApiArg
    >({
      query: () => ({ url: `/me/venues` }),
    }),
    getVenueEditor: build.query<
      GetVenueEditorApiResponse,
      GetVenueEditorApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/editor`,
      }),
    }),
    getVenueHours: build.query<GetVenueHoursApiResponse, GetVenueHoursApiArg>({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/hours`,
      }),
    }),
    updateVenueHours: build.mutation<
      UpdateVenueHoursApiResponse,
      UpdateVenueHoursApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/hours`,
        method: "PUT",
        body: queryArg.venueHoursUpdate,
      }),
    }),
    listAreaEvents: build.query<
      ListAreaEventsApiResponse,
      ListAreaEventsApiArg
    >({
      query: (queryArg) => ({
        url: `/events`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          miles: queryArg.miles,
          limit: queryArg.limit,
        },
      }),
    }),
    listLatestEvents: build.query<
      ListLatestEventsApiResponse,
      ListLatestEventsApiArg
    >({
      query: (queryArg) => ({
        url: `/events/latest`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          miles: queryArg.miles,
        },
      }),
    }),
    getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
      }),
    }),
    updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
        method: "PATCH",
        body: queryArg.eventUpdate,
      }),
    }),
    createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/events`,
        method: "POST",
        body: queryArg.eventCreate,
      }),
    }),
    cancelEvent: build.mutation<CancelEventApiResponse, CancelEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/cancel`,
        method: "POST",
      }),
    }),
    uploadEventImage: build.mutation<
      UploadEventImageApiResponse,
      UploadEventImageApiArg
    >({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/image`,
        method: "POST",
        body: queryArg.bodyUploadEventImage,
      }),
    }),
    deleteEventImage: build.mutation<
      DeleteEventImageApiResponse,
      DeleteEventImageApiArg
    >({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/image`,
        method: "DELETE",
      }),
    }),
    createFeature: build.mutation<
      CreateFeatureApiResponse,
      CreateFeatureApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/features`,
        method: "POST",
        body: queryArg.featureCreate,
      }),
    }),
    updateFeature: build.mutation<
      UpdateFeatureApiResponse,
      UpdateFeatureApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/features/${encodeURIComponent(String(queryArg.featureId))}`,
        method: "PATCH",
        body: queryArg.featureUpdate,
      }),
    }),
    deleteFeature: build.mutation<
      DeleteFeatureApiResponse,
      DeleteFeatureApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/features/${encodeURIComponent(String(queryArg.featureId))}`,
        method: "DELETE",
      }),
    }),
    listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
      query: (queryArg) => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    markFeedRead: build.mutation<MarkFeedReadApiResponse, MarkFeedReadApiArg>({
      query: (queryArg) => ({
        url: `/feed/read`,
        method: "POST",
        body: queryArg.feedReadRequest,
      }),
    }),
    createFeedback: build.mutation<
      CreateFeedbackApiResponse,
      CreateFeedbackApiArg
    >({
      query: (queryArg) => ({
        url: `/feedback`,
        method: "POST",
        body: queryArg.feedbackCreate,
      }),
    }),
    listFeedback: build.query<ListFeedbackApiResponse, ListFeedbackApiArg>({
      query: (queryArg) => ({
        url: `/moderation/feedback`,
        params: {
          resolved: queryArg.resolved,
        },
      }),
    }),
    resolveFeedback: build.mutation<
      ResolveFeedbackApiResponse,
      ResolveFeedbackApiArg
    >({
      query: (queryArg) => ({
        url: `/moderation/feedback/${encodeURIComponent(String(queryArg.feedbackId))}/resolve`,
        method: "POST",
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    declareLiveFrames: build.query<
      DeclareLiveFramesApiResponse,
      DeclareLiveFramesApiArg
    >({
      query: () => ({ url: `/live` }),
    }),
    createMessage: build.mutation<
      CreateMessageApiResponse,
      CreateMessageApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/messages`,
        method: "POST",
        body: queryArg.messageCreate,
      }),
    }),
    listVenueMessages: build.query<
      ListVenueMessagesApiResponse,
      ListVenueMessagesApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/messages`,
      }),
    }),
    getModerationCounts: build.query<
      GetModerationCountsApiResponse,
      GetModerationCountsApiArg
    >({
      query: () => ({ url: `/moderation/counts` }),
    }),
    listHiddenContent: build.query<
      ListHiddenContentApiResponse,
      ListHiddenContentApiArg
    >({
      query: () => ({ url: `/moderation/hidden` }),
    }),
    hideContent: build.mutation<HideContentApiResponse, HideContentApiArg>({
      query: (queryArg) => ({
        url: `/moderation/hide`,
        method: "POST",
        body: queryArg.contentTarget,
      }),
    }),
    restoreContent: build.mutation<
      RestoreContentApiResponse,
      RestoreContentApiArg
    >({
      query: (queryArg) => ({
        url: `/moderation/restore`,
        method: "POST",
        body: queryArg.contentTarget,
      }),
    }),
    listVenueOwners: build.query<
      ListVenueOwnersApiResponse,
      ListVenueOwnersApiArg
    >({
      query: (queryArg) => ({
        url: `/moderation/venues/${encodeURIComponent(String(queryArg.venueId))}/owners`,
      }),
    }),
    removeVenueOwner: build.mutation<
      RemoveVenueOwnerApiResponse,
      RemoveVenueOwnerApiArg
    >({
      query: (queryArg) => ({
        url: `/moderation/venues/${encodeURIComponent(String(queryArg.venueId))}/owners/${encodeURIComponent(String(queryArg.userId))}`,
        method: "DELETE",
      }),
    }),
    listOrganiserEvents: build.query<
      ListOrganiserEventsApiResponse,
      ListOrganiserEventsApiArg
    >({
      query: (queryArg) => ({
        url: `/organisers/${encodeURIComponent(String(queryArg.organiserId))}/events`,
      }),
    }),
    createOrganiser: build.mutation<
      CreateOrganiserApiResponse,
      CreateOrganiserApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/organisers`,
        method: "POST",
        body: queryArg.organiserCreate,
      }),
    }),
    updateOrganiser: build.mutation<
      UpdateOrganiserApiResponse,
      UpdateOrganiserApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/organisers/${encodeURIComponent(String(queryArg.organiserId))}`,
        method: "PATCH",
        body: queryArg.organiserUpdate,
      }),
    }),
    deleteOrganiser: build.mutation<
      DeleteOrganiserApiResponse,
      DeleteOrganiserApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/organisers/${encodeURIComponent(String(queryArg.organiserId))}`,
        method: "DELETE",
      }),
    }),
    uploadVenuePhoto: build.mutation<
      UploadVenuePhotoApiResponse,
      UploadVenuePhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/photos`,
        method: "POST",
        body: queryArg.bodyUploadVenuePhoto,
        params: {
          id: queryArg.id,
        },
      }),
    }),
    reorderVenuePhotos: build.mutation<
      ReorderVenuePhotosApiResponse,
      ReorderVenuePhotosApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/photos/order`,
        method: "PUT",
        body: queryArg.photoOrder,
      }),
    }),
    deleteVenuePhoto: build.mutation<
      DeleteVenuePhotoApiResponse,
      DeleteVenuePhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/venues/${encodeURIComponent(String(queryArg.venueId))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
        method: "DELETE",
      }),
    }),
    registerPushToken: build.mutation<
      RegisterPushTokenApiResponse,
      RegisterPushTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/me/push-tokens`,
        method: "POST",
        body: queryArg.pushTokenCreate,
      }),
    }),
    unregisterPushToken: build.mutation<
      UnregisterPushTokenApiResponse,
      UnregisterPushTokenApiArg
    >({
      query: () => ({ url: `/me/push-tokens`, method: "DELETE" }),
    }),
    listSaves: build.query<ListSavesApiResponse, ListSavesApiArg>({
      query: () => ({ url: `/saves` }),
    }),
    createSave: build.mutation<CreateSaveApiResponse, CreateSaveApiArg>({
      query: (queryArg) => ({
        url: `/saves`,
        method: "POST",
        body: queryArg.saveTarget,
      }),
    }),
    deleteSave: build.mutation<DeleteSaveApiResponse, DeleteSaveApiArg>({
      query: (queryArg) => ({
        url: `/saves`,
        method: "DELETE",
        params: {
          targetType: queryArg.targetType,
          targetId: queryArg.targetId,
        },
      }),
    }),
    listSavedVenuePages: build.query<
      ListSavedVenuePagesApiResponse,
      ListSavedVenuePagesApiArg
    >({
      query: () => ({ url: `/saves/venue-pages` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SearchVenuesApiResponse =
  /** status 200 Successful Response */ VenueSearchResponse;
export type SearchVenuesApiArg = {
  lat: number;
  lng: number;
  miles?: number;
  /** Keeps the venues whose name contains every word. */
  q?: string;
  type?: VenueType[];
  subject?: Subject[];
  open?: OpenFilter;
  /** Keeps the venues that open on this date, within the next year. */
  openDate?: string | null;
  freeAdmission?: boolean;
  stepFree?: boolean;
  sort?: VenueSort;
  limit?: number;
};
export type CreateVenueApiResponse =
  /** status 201 Successful Response */ EditorVenue;
export type CreateVenueApiArg = {
  venueCreate: VenueCreate;
};
export type SuggestVenuesApiResponse =
  /** status 200 Successful Response */ VenueSummaryList;
export type SuggestVenuesApiArg = {
  q: string;
};
export type GetVenueApiResponse =
  /** status 200 Successful Response */ VenueResponse;
export type GetVenueApiArg = {
  venueId: string;
};
export type UpdateVenueApiResponse =
  /** status 200 Successful Response */ EditorVenue;
export type UpdateVenueApiArg = {
  venueId: string;
  venueUpdate: VenueUpdate;
};
export type SearchPlacesApiResponse =
  /** status 200 Successful Response */ PlaceSearchResponse;
export type SearchPlacesApiArg = {
  q: string;
};
export type GetNearestPlaceApiResponse =
  /** status 200 Successful Response */ PlaceResponse;
export type GetNearestPlaceApiArg = {
  lat: number;
  lng: number;
};
export type RequestMagicLinkApiResponse =
  /** status 202 Successful Response */ MagicLinkReceipt;
export type RequestMagicLinkApiArg = {
  magicLinkRequest: MagicLinkRequest;
};
export type InspectMagicLinkApiResponse =
  /** status 200 Successful Response */ MagicLinkAccount;
export type InspectMagicLinkApiArg = {
  magicLinkToken: MagicLinkToken;
};
export type VerifyMagicLinkApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type VerifyMagicLinkApiArg = {
  magicLinkToken: MagicLinkToken;
};
export type SignInWithPasswordApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type SignInWithPasswordApiArg = {
  passwordCredentials: PasswordCredentials;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type SetPasswordApiResponse = unknown;
export type SetPasswordApiArg = {
  passwordUpdate: PasswordUpdate;
};
export type ListAreasApiResponse =
  /** status 200 Successful Response */ AreaList;
export type ListAreasApiArg = void;
export type CreateAreaApiResponse =
  /** status 201 Successful Response */ AreaResponse;
export type CreateAreaApiArg = {
  areaCreate: AreaCreate;
};
export type DeleteAreaApiResponse = unknown;
export type DeleteAreaApiArg = {
  areaId: string;
};
export type ListMyClaimsApiResponse =
  /** status 200 Successful Response */ ClaimList;
export type ListMyClaimsApiArg = void;
export type CreateClaimApiResponse =
  /** status 201 Successful Response */ ClaimResponse;
export type CreateClaimApiArg = {
  claimCreate: ClaimCreate;
};
export type ListPendingClaimsApiResponse =
  /** status 200 Successful Response */ PendingClaimList;
export type ListPendingClaimsApiArg = void;
export type ApproveClaimApiResponse =
  /** status 200 Successful Response */ ClaimResponse;
export type ApproveClaimApiArg = {
  claimId: string;
};
export type RejectClaimApiResponse =
  /** status 200 Successful Response */ ClaimResponse;
export type RejectClaimApiArg = {
  claimId: string;
  claimRejection: ClaimRejection;
};
export type CreateCorrectionApiResponse =
  /** status 201 Successful Response */ CorrectionReceipt;
export type CreateCorrectionApiArg = {
  correctionCreate: CorrectionCreate;
};
export type ListPendingCorrectionsApiResponse =
  /** status 200 Successful Response */ PendingCorrectionList;
export type ListPendingCorrectionsApiArg = void;
export type ApplyCorrectionApiResponse =
  /** status 200 Successful Response */ AppliedCorrection;
export type ApplyCorrectionApiArg = {
  correctionId: string;
};
export type DismissCorrectionApiResponse = unknown;
export type DismissCorrectionApiArg = {
  correctionId: string;
};
export type ListOwnedVenuesApiResponse =
  /** status 200 Successful Response */ VenueSummaryList;
export type ListOwnedVenuesApiArg = void;
export type GetVenueEditorApiResponse =
  /** status 200 Successful Response */ EditorVenue;
export type GetVenueEditorApiArg = {
  venueId: string;
};
export type GetVenueHoursApiResponse =
  /** status 200 Successful Response */ VenueHoursResponse;
export type GetVenueHoursApiArg = {
  venueId: string;
};
export type UpdateVenueHoursApiResponse =
  /** status 200 Successful Response */ EditorVenue;
export type UpdateVenueHoursApiArg = {
  venueId: string;
  venueHoursUpdate: VenueHoursUpdate;
};
export type ListAreaEventsApiResponse =
  /** status 200 Successful Response */ AreaEventList;
export type ListAreaEventsApiArg = {
  lat: number;
  lng: number;
  miles?: number;
  limit?: number;
};
export type ListLatestEventsApiResponse =
  /** status 200 Successful Response */ EventSummaryList;
export type ListLatestEventsApiArg = {
  lat: number;
  lng: number;
  miles?: number;
};
export type GetEventApiResponse =
  /** status 200 Successful Response */ EventResponse;
export type GetEventApiArg = {
  eventId: string;
};
export type UpdateEventApiResponse =
  /** status 200 Successful Response */ EditorEvent;
export type UpdateEventApiArg = {
  eventId: string;
  eventUpdate: EventUpdate;
};
export type CreateEventApiResponse =
  /** status 201 Successful Response */ EditorEvent;
export type CreateEventApiArg = {
  venueId: string;
  eventCreate: EventCreate;
};
export type CancelEventApiResponse =
  /** status 200 Successful Response */ EditorEvent;
export type CancelEventApiArg = {
  eventId: string;
};
export type UploadEventImageApiResponse =
  /** status 200 Successful Response */ EditorEvent;
export type UploadEventImageApiArg = {
  eventId: string;
  bodyUploadEventImage: BodyUploadEventImage;
};
export type DeleteEventImageApiResponse =
  /** status 200 Successful Response */ EditorEvent;
export type DeleteEventImageApiArg = {
  eventId: string;
};
export type CreateFeatureApiResponse =
  /** status 201 Successful Response */ EditorFeature;
export type CreateFeatureApiArg = {
  venueId: string;
  featureCreate: FeatureCreate;
};
export type UpdateFeatureApiResponse =
  /** status 200 Successful Response */ EditorFeature;
export type UpdateFeatureApiArg = {
  featureId: string;
  venueId: string;
  featureUpdate: FeatureUpdate;
};
export type DeleteFeatureApiResponse = unknown;
export type DeleteFeatureApiArg = {
  featureId: string;
  venueId: string;
};
export type ListFeedApiResponse =
  /** status 200 Successful Response */ FeedPage;
export type ListFeedApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string | null;
};
export type MarkFeedReadApiResponse =
  /** status 200 Successful Response */ FeedReadResponse;
export type MarkFeedReadApiArg = {
  feedReadRequest: FeedReadRequest;
};
export type CreateFeedbackApiResponse =
  /** status 201 Successful Response */ FeedbackReceipt;
export type CreateFeedbackApiArg = {
  feedbackCreate: FeedbackCreate;
};
export type ListFeedbackApiResponse =
  /** status 200 Successful Response */ FeedbackList;
export type ListFeedbackApiArg = {
  resolved?: boolean;
};
export type ResolveFeedbackApiResponse = unknown;
export type ResolveFeedbackApiArg = {
  feedbackId: string;
};
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type DeclareLiveFramesApiResponse = unknown;
export type DeclareLiveFramesApiArg = void;
export type CreateMessageApiResponse =
  /** status 201 Successful Response */ MessageResponse;
export type CreateMessageApiArg = {
  venueId: string;
  messageCreate: MessageCreate;
};
export type ListVenueMessagesApiResponse =
  /** status 200 Successful Response */ VenueMessageList;
export type ListVenueMessagesApiArg = {
  venueId: string;
};
export type GetModerationCountsApiResponse =
  /** status 200 Successful Response */ ModerationCounts;
export type GetModerationCountsApiArg = void;
export type ListHiddenContentApiResponse =
  /** status 200 Successful Response */ ContentList;
export type ListHiddenContentApiArg = void;
export type HideContentApiResponse = unknown;
export type HideContentApiArg = {
  contentTarget: ContentTarget;
};
export type RestoreContentApiResponse = unknown;
export type RestoreContentApiArg = {
  contentTarget: ContentTarget;
};
export type ListVenueOwnersApiResponse =
  /** status 200 Successful Response */ OwnerList;
export type ListVenueOwnersApiArg = {
  venueId: string;
};
export type RemoveVenueOwnerApiResponse = unknown;
export type RemoveVenueOwnerApiArg = {
  venueId: string;
  userId: string;
};
export type ListOrganiserEventsApiResponse =
  /** status 200 Successful Response */ EventSummaryList;
export type ListOrganiserEventsApiArg = {
  organiserId: string;
};
export type CreateOrganiserApiResponse =
  /** status 201 Successful Response */ EditorOrganiser;
export type CreateOrganiserApiArg = {
  venueId: string;
  organiserCreate: OrganiserCreate;
};
export type UpdateOrganiserApiResponse =
  /** status 200 Successful Response */ EditorOrganiser;
export type UpdateOrganiserApiArg = {
  organiserId: string;
  venueId: string;
  organiserUpdate: OrganiserUpdate;
};
export type DeleteOrganiserApiResponse = unknown;
export type DeleteOrganiserApiArg = {
  organiserId: string;
  venueId: string;
};
export type UploadVenuePhotoApiResponse =
  /** status 201 Successful Response */ EditorPhoto;
export type UploadVenuePhotoApiArg = {
  venueId: string;
  id?: string | null;
  bodyUploadVenuePhoto: BodyUploadVenuePhoto;
};
export type ReorderVenuePhotosApiResponse =
  /** status 200 Successful Response */ EditorPhotoList;
export type ReorderVenuePhotosApiArg = {
  venueId: string;
  photoOrder: PhotoOrder;
};
export type DeleteVenuePhotoApiResponse = unknown;
export type DeleteVenuePhotoApiArg = {
  photoId: string;
  venueId: string;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenCreate: PushTokenCreate;
};
export type UnregisterPushTokenApiResponse = unknown;
export type UnregisterPushTokenApiArg = void;
export type ListSavesApiResponse =
  /** status 200 Successful Response */ SaveList;
export type ListSavesApiArg = void;
export type CreateSaveApiResponse =
  /** status 201 Successful Response */ SaveResponse;
export type CreateSaveApiArg = {
  saveTarget: SaveTarget;
};
export type DeleteSaveApiResponse = unknown;
export type DeleteSaveApiArg = {
  targetType: SaveTargetType;
  targetId: string;
};
export type ListSavedVenuePagesApiResponse =
  /** status 200 Successful Response */ VenuePageList;
export type ListSavedVenuePagesApiArg = void;
export type VenueType = "museum" | "gallery" | "historicHouse" | "other";
export type Subject =
  | "archaeology"
  | "art"
  | "belief"
  | "buildings"
  | "general"
  | "houses"
  | "industry"
  | "leisure"
  | "localHistory"
  | "maritime"
  | "military"
  | "nature"
  | "people"
  | "railways"
  | "ruralLife"
  | "science"
  | "transport";
export type Admission = "free" | "paid" | "unknown";
export type Availability = "yes" | "no" | "unknown";
export type OpeningIntervalResponse = {
  date: string;
  open: string;
  close: string;
};
export type VenueSummary = {
  id: string;
  name: string;
  type: VenueType;
  subject: Subject;
  town: string;
  lat: number;
  lng: number;
  /** From the searched point, to one decimal. Null outside a search. */
  distanceMiles: number | null;
  verified: boolean;
  /** By annual visits: 0 ordinary, 1 large, 2 huge. */
  prominence: number;
  isShop: boolean;
  admission: Admission;
  stepFree: Availability;
  thumbnailUrl: string | null;
  cardImageUrl: string | null;
  hasOpeningHours: boolean;
  /** Today, or the search's `openDate`. */
  intervalsStartDate: string;
  /** Covers `intervalsStartDate` and the next six days. */
  openingIntervals: OpeningIntervalResponse[];
  /** The first interval after `intervalsStartDate`. */
  nextOpening: OpeningIntervalResponse | null;
  isClosedForSeason: boolean;
};
export type VenueSearchResponse = {
  items: VenueSummary[];
  /** The number of matches before `limit`. */
  totalCount: number;
  /** The venues with no recorded hours that match every filter but `open` and `openDate`. */
  unknownHoursCount: number;
};
export type ErrorResponse = {
  code: string;
  /** Technical text. The app chooses its own by `code`. */
  message: string;
  /** Text for the user, by dotted field path, such as `hours.0.close`. */
  fieldErrors: {
    [key: string]: string;
  };
};
export type OpenFilter = "any" | "now" | "later";
export type VenueSort = "distance" | "name";
export type OpeningHours = {
  /** 0 is Monday. */
  weekday: number;
  closedAllDay?: boolean;
  open?: string | null;
  close?: string | null;
};
export type Season = {
  name?: string;
  /** `MM-DD`, or `easter` for Good Friday. */
  start: string | "easter";
  end: string;
  hours: OpeningHours[];
};
export type DayHours = {
  closed: boolean;
  open?: string | null;
  close?: string | null;
};
export type HoursException = {
  closed: boolean;
  open?: string | null;
  close?: string | null;
  date: string;
  /** The last day of a range, included. Null for a single day. */
  endDate?: string | null;
};
export type OpeningRules = {
  hours: OpeningHours[];
  seasons?: Season[];
  /** Null keeps the usual hours. Ignored while a venue with seasons has no open weekday. */
  bankHolidays?: DayHours | null;
  /** Where several cover a date, the shortest applies. */
  exceptions?: HoursException[];
  /** Minutes before closing. */
  lastEntryMinutes?: number | null;
};
export type Visibility = "active" | "hidden";
export type EditorPhoto = {
  id: string;
  url: string;
  thumbnailUrl: string;
  visibility: Visibility;
  /** True for the first photo that is not hidden. */
  isCover: boolean;
};
export type FeatureKind = "tour" | "exhibition";
export type EditorFeature = {
  id: string;
  venueId: string;
  kind: FeatureKind;
  title: string;
  description: string;
  startDate: string | null;
  endDate: string | null;
  visibility: Visibility;
  version: number;
};
export type EditorOrganiser = {
  id: string;
  name: string;
  about: string;
  website: string | null;
  version: number;
};
export type EventStatus = "scheduled" | "cancelled";
export type EditorEvent = {
  id: string;
  title: string;
  thumbnailUrl: string | null;
  cardImageUrl: string | null;
  startDate: string;
  endDate: string;
  /** 0 is Monday. Null is every day of the range. */
  weekdays: number[] | null;
  dailyStart: string | null;
  dailyEnd: string | null;
  status: EventStatus;
  /** Null for an event held elsewhere. */
  venueId: string | null;
  postedByVenueId: string;
  /** The venue's name, or where an event held elsewhere is. */
  locationText: string;
  /** The posting venue's, for cover art. */
  subject: Subject;
  lat: number;
  lng: number;
  createdAt: string;
  description: string;
  /** The URL of the largest rendition. */
  image: string | null;
  bookingUrl: string | null;
  organiserId: string;
  visibility: Visibility;
  version: number;
};
export type EditorVenue = {
  /** Null until an owner or a moderator has entered hours. */
  openingRules: OpeningRules | null;
  /** Imported hours as rules. Null for other hours, and for those that rules cannot hold. */
  importedRules: OpeningRules | null;
  id: string;
  name: string;
  type: VenueType;
  subject: Subject;
  description: string;
  website: string | null;
  address: string;
  town: string;
  postcode: string;
  lat: number;
  lng: number;
  admission: Admission;
  priceNote: string | null;
  stepFree: Availability;
  accessibleToilet: Availability;
  hearingLoop: Availability;
  blueBadgeParking: Availability;
  status: Visibility;
  /** Covers the details and the hours, as does `updatedAt`. */
  version: number;
  updatedAt: string;
  verified: boolean;
  /** The users who have saved the venue. */
  followerCount: number;
  photos: EditorPhoto[];
  features: EditorFeature[];
  organisers: EditorOrganiser[];
  /** By start date. Includes those that ended in the last 90 days. */
  events: EditorEvent[];
};
export type VenueCreate = {
  id: string;
  name: string;
  type: VenueType;
  subject?: Subject;
  description?: string;
  website?: string | null;
  address?: string;
  town: string;
  postcode?: string;
  lat: number;
  lng: number;
  admission?: Admission;
  priceNote?: string | null;
  stepFree?: Availability;
  accessibleToilet?: Availability;
  hearingLoop?: Availability;
  blueBadgeParking?: Availability;
};
export type VenueSummaryList = {
  items: VenueSummary[];
};
export type HoursSource = "owner" | "moderator" | "openStreetMap";
export type HoursDetails = {
  source: HoursSource;
  updatedAt: string;
  note: string | null;
  lastEntryMinutes: number | null;
};
export type EventSummary = {
  id: string;
  title: string;
  thumbnailUrl: string | null;
  cardImageUrl: string | null;
  startDate: string;
  endDate: string;
  /** 0 is Monday. Null is every day of the range. */
  weekdays: number[] | null;
  dailyStart: string | null;
  dailyEnd: string | null;
  status: EventStatus;
  /** Null for an event held elsewhere. */
  venueId: string | null;
  postedByVenueId: string;
  /** The venue's name, or where an event held elsewhere is. */
  locationText: string;
  /** The posting venue's, for cover art. */
  subject: Subject;
  lat: number;
  lng: number;
  createdAt: string;
};
export type FeatureResponse = {
  id: string;
  venueId: string;
  kind: FeatureKind;
  title: string;
  description: string;
  startDate: string | null;
  endDate: string | null;
};
export type VenueResponse = {
  id: string;
  name: string;
  type: VenueType;
  subject: Subject;
  town: string;
  lat: number;
  lng: number;
  /** From the searched point, to one decimal. Null outside a search. */
  distanceMiles: number | null;
  verified: boolean;
  /** By annual visits: 0 ordinary, 1 large, 2 huge. */
  prominence: number;
  isShop: boolean;
  admission: Admission;
  stepFree: Availability;
  thumbnailUrl: string | null;
  cardImageUrl: string | null;
  hasOpeningHours: boolean;
  /** Today, or the search's `openDate`. */
  intervalsStartDate: string;
  /** Covers `intervalsStartDate` and the next six days. */
  openingIntervals: OpeningIntervalResponse[];
  /** The first interval after `intervalsStartDate`. */
  nextOpening: OpeningIntervalResponse | null;
  isClosedForSeason: boolean;
  description: string;
  address: string;
  postcode: string;
  website: string | null;
  photos: string[];
  priceNote: string | null;
  accessibleToilet: Availability;
  hearingLoop: Availability;
  blueBadgeParking: Availability;
  hoursDetails: HoursDetails | null;
  /** While `isClosedForSeason`, the intervals of the seven days from the next opening. */
  reopeningIntervals?: OpeningIntervalResponse[] | null;
  /** The first 20 current and upcoming events held at the venue, by start date. */
  upcomingEvents: EventSummary[];
  /** Tours and exhibitions that have not ended. Empty unless the venue is verified. */
  features: FeatureResponse[];
  updatedAt: string;
};
export type VenueUpdate = {
  /** The `version` that the form loaded. If it is stale: 409, code `version_conflict`. */
  expectedVersion?: number | null;
  name?: string | null;
  type?: VenueType | null;
  subject?: Subject | null;
  description?: string | null;
  website?: string | null;
  address?: string | null;
  town?: string | null;
  postcode?: string | null;
  /** Sent together with `lng`. */
  lat?: number | null;
  lng?: number | null;
  admission?: Admission | null;
  priceNote?: string | null;
  stepFree?: Availability | null;
  accessibleToilet?: Availability | null;
  hearingLoop?: Availability | null;
  blueBadgeParking?: Availability | null;
};
export type PlaceKind = "place" | "landmark" | "postcode" | "district";
export type PlaceResponse = {
  label: string;
  region: string;
  kind: PlaceKind;
  lat: number;
  lng: number;
};
export type PlaceSearchResponse = {
  items: PlaceResponse[];
  /** The text names a place outside the UK. */
  outsideUk: boolean;
};
export type MagicLinkReceipt = {
  expiresInMinutes: number;
};
export type MagicLinkRequest = {
  email: string;
};
export type MagicLinkAccount = {
  email: string;
};
export type MagicLinkToken = {
  token: string;
};
export type Role = "visitor" | "owner" | "moderator";
export type UserResponse = {
  id: string;
  email: string;
  role: Role;
  notificationsOn: boolean;
  hasPassword: boolean;
  ownedVenueIds: string[];
  createdAt: string;
};
export type SessionResponse = {
  token: string;
  user: UserResponse;
};
export type PasswordCredentials = {
  email: string;
  password: string;
};
export type UserUpdate = {
  notificationsOn: boolean;
};
export type PasswordUpdate = {
  password: string;
};
export type AreaResponse = {
  id: string;
  label: string;
  lat: number;
  lng: number;
  radiusMiles: number;
  createdAt: string;
};
export type AreaList = {
  items: AreaResponse[];
};
export type AreaCreate = {
  lat: number;
  lng: number;
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  label: string;
  radiusMiles: number;
};
export type ClaimState = "pending" | "approved" | "rejected";
export type ClaimResponse = {
  id: string;
  venueId: string;
  role: string;
  workEmail: string;
  phone: string;
  note: string;
  state: ClaimState;
  reason: string | null;
  createdAt: string;
  decidedAt: string | null;
};
export type ClaimList = {
  items: ClaimResponse[];
};
export type ClaimCreate = {
  venueId: string;
  role: string;
  workEmail: string;
  phone?: string;
  note?: string;
};
export type OwnerResponse = {
  userId: string;
  email: string;
};
export type PendingClaim = {
  id: string;
  venueId: string;
  role: string;
  workEmail: string;
  phone: string;
  note: string;
  state: ClaimState;
  reason: string | null;
  createdAt: string;
  decidedAt: string | null;
  venue: VenueSummary;
  venueWebsite: string | null;
  owners: OwnerResponse[];
  /** The sign-in address, which a link has confirmed. `workEmail` is not confirmed. */
  claimantEmail: string;
  /** Compares the domain of `claimantEmail` with that of `venueWebsite`. */
  emailMatchesWebsite: boolean;
};
export type PendingClaimList = {
  items: PendingClaim[];
  /** The length of the whole queue. `items` holds its first 200. */
  totalCount: number;
};
export type ClaimRejection = {
  /** Shown and e-mailed to the claimant. */
  reason: string;
};
export type CorrectionReceipt = {
  /** The id in the moderators' queue, which differs from the request's. */
  id: string;
};
export type ClosedCorrection = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  /** A note for the moderator. */
  text?: string;
  venueId: string;
  kind: "closed";
};
export type DuplicateCorrection = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  /** A note for the moderator. */
  text?: string;
  venueId: string;
  kind: "duplicate";
  /** The venue that remains after the merge. */
  duplicateOfVenueId: string;
};
export type EventReport = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  /** A note for the moderator. */
  text?: string;
  kind: "eventReport";
  eventId: string;
};
export type HoursCorrection = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  /** A note for the moderator. */
  text?: string;
  venueId: string;
  kind: "hours";
  openingRules: OpeningRules;
};
export type MessageReport = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  /** A note for the moderator. */
  text?: string;
  kind: "messageReport";
  messageId: string;
};
export type MissingVenueCorrection = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  /** A note for the moderator. */
  text?: string;
  kind: "missingVenue";
  name: string;
  type: VenueType;
  subject?: Subject;
  address?: string;
  town: string;
  postcode?: string;
  lat: number;
  lng: number;
  website?: string | null;
};
export type OtherCorrection = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  text: string;
  venueId: string;
  kind: "other";
};
export type PhotoReport = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  /** A note for the moderator. */
  text?: string;
  kind: "photoReport";
  /** An item of the venue's `photos`. */
  photoUrl: string;
};
export type WebsiteCorrection = {
  /** Generated by the client, so that a retry creates no duplicate. */
  id: string;
  /** A note for the moderator. */
  text?: string;
  venueId: string;
  kind: "website";
  website: string;
};
export type CorrectionCreate =
  | ({
      kind: "closed";
    } & ClosedCorrection)
  | ({
      kind: "duplicate";
    } & DuplicateCorrection)
  | ({
      kind: "eventReport";
    } & EventReport)
  | ({
      kind: "hours";
    } & HoursCorrection)
  | ({
      kind: "messageReport";
    } & MessageReport)
  | ({
      kind: "missingVenue";
    } & MissingVenueCorrection)
  | ({
      kind: "other";
    } & OtherCorrection)
  | ({
      kind: "photoReport";
    } & PhotoReport)
  | ({
      kind: "website";
    } & WebsiteCorrection);
export type PendingClosure = {
  id: string;
  text: string;
  createdAt: string;
  kind: "closed";
  venue: VenueSummary;
};
export type PendingDuplicate = {
  id: string;
  text: string;
  createdAt: string;
  kind: "duplicate";
  venue: VenueSummary;
  /** The venue that remains after the merge. */
  duplicateOf: VenueSummary;
};
export type PendingHours = {
  id: string;
  text: string;
  createdAt: string;
  kind: "hours";
  venue: VenueSummary;
  /** Null for unknown hours, and for imported ones that rules cannot hold. */
  before: OpeningRules | null;
  after: OpeningRules;
};
export type SuggestedVenue = {
  name: string;
  type: VenueType;
  subject: Subject;
  address: string;
  town: string;
  postcode: string;
  lat: number;
  lng: number;
  website: string | null;
};
export type PendingMissingVenue = {
  id: string;
  text: string;
  createdAt: string;
  kind: "missingVenue";
  after: SuggestedVenue;
};
export type PendingOther = {
  id: string;
  text: string;
  createdAt: string;
  kind: "other";
  venue: VenueSummary;
};
export type ContentType = "venue" | "event" | "photo" | "feature" | "message";
export type ContentSummary = {
  targetType: ContentType;
  targetId: string;
  venueId: string;
  venueName: string;
  venueTown: string;
  /** Null for a photo and a message. */
  title: string | null;
  /** A message, or the start of a description. Null for a photo. */
  text: string | null;
  /** Signed, so that it serves a hidden image too, until the end of the next day. */
  imageUrl: string | null;
};
export type PendingReport = {
  id: string;
  text: string;
  createdAt: string;
  kind: "report";
  target: ContentSummary;
};
export type PendingWebsite = {
  id: string;
  text: string;
  createdAt: string;
  kind: "website";
  venue: VenueSummary;
  before: string | null;
  after: string;
};
export type PendingCorrection =
  | ({
      kind: "closed";
    } & PendingClosure)
  | ({
      kind: "duplicate";
    } & PendingDuplicate)
  | ({
      kind: "hours";
    } & PendingHours)
  | ({
      kind: "missingVenue";
    } & PendingMissingVenue)
  | ({
      kind: "other";
    } & PendingOther)
  | ({
      kind: "report";
    } & PendingReport)
  | ({
      kind: "website";
    } & PendingWebsite);
export type PendingCorrectionList = {
  items: PendingCorrection[];
  /** The length of the whole queue. `items` holds its first 200. */
  totalCount: number;
};
export type AppliedCorrection = {
  /** The venue that was corrected or added, or that remains after a merge. */
  venueId: string;
};
export type VenueHoursResponse = {
  /** Null until an owner or a moderator has entered hours. */
  openingRules: OpeningRules | null;
  /** Imported hours as rules. Null for other hours, and for those that rules cannot hold. */
  importedRules: OpeningRules | null;
};
export type VenueHoursUpdate = {
  /** The `version` that the form loaded. If it is stale: 409, code `version_conflict`. */
  expectedVersion?: number | null;
  hours: OpeningHours[];
  seasons?: Season[];
  /** Null keeps the usual hours. Ignored while a venue with seasons has no open weekday. */
  bankHolidays?: DayHours | null;
  /** Where several cover a date, the shortest applies. */
  exceptions?: HoursException[];
  /** Minutes before closing. */
  lastEntryMinutes?: number | null;
};
export type AreaEventList = {
  items: EventSummary[];
  /** The number of events in range before `limit`. */
  totalCount: number;
};
export type EventSummaryList = {
  items: EventSummary[];
};
export type OrganiserResponse = {
  id: string;
  name: string;
  about: string;
  website: string | null;
};
export type EventResponse = {
  id: string;
  title: string;
  thumbnailUrl: string | null;
  cardImageUrl: string | null;
  startDate: string;
  endDate: string;
  /** 0 is Monday. Null is every day of the range. */
  weekdays: number[] | null;
  dailyStart: string | null;
  dailyEnd: string | null;
  status: EventStatus;
  /** Null for an event held elsewhere. */
  venueId: string | null;
  postedByVenueId: string;
  /** The venue's name, or where an event held elsewhere is. */
  locationText: string;
  /** The posting venue's, for cover art. */
  subject: Subject;
  lat: number;
  lng: number;
  createdAt: string;
  description: string;
  /** The URL of the largest rendition. */
  image: string | null;
  bookingUrl: string | null;
  organiserId: string;
  /** The venue's postal address on one line. Null for an event held elsewhere. */
  address: string | null;
  postedByVenueName: string;
  organiser: OrganiserResponse;
};
export type EventUpdate = {
  /** The `version` that the form loaded. If it is stale: 409, code `version_conflict`. */
  expectedVersion?: number | null;
  title?: string | null;
  description?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  weekdays?: number[] | null;
  dailyStart?: string | null;
  dailyEnd?: string | null;
  bookingUrl?: string | null;
  organiserId?: string | null;
  locationText?: string | null;
  lat?: number | null;
  lng?: number | null;
};
export type EventCreate = {
  title: string;
  description?: string;
  startDate: string;
  endDate: string;
  /** 0 is Monday. Null is every day of the range. */
  weekdays?: number[] | null;
  dailyStart?: string | null;
  dailyEnd?: string | null;
  bookingUrl?: string | null;
  /** Null is the venue itself. */
  organiserId?: string | null;
  /** With `lat` and `lng`, for an event held elsewhere. All three null is at the venue. */
  locationText?: string | null;
  lat?: number | null;
  lng?: number | null;
  id: string;
  /** Copies the image of another event of this venue, for a duplicate. */
  imageSourceEventId?: string | null;
};
export type BodyUploadEventImage = {
  file: Blob;
};
export type FeatureCreate = {
  /** Makes a retry idempotent. */
  id?: string;
  kind: FeatureKind;
  title: string;
  description?: string;
  startDate?: string | null;
  endDate?: string | null;
};
export type FeatureUpdate = {
  /** The `version` that the form loaded. If it is stale: 409, code `version_conflict`. */
  expectedVersion?: number | null;
  kind?: FeatureKind | null;
  title?: string | null;
  description?: string | null;
  startDate?: string | null;
  endDate?: string | null;
};
export type FeedItemKind = "newEvent" | "eventCancelled" | "message";
export type FeedReason = "savedVenue" | "savedArea" | "savedEvent";
export type FeedMessage = {
  text: string;
  link: string | null;
};
export type FeedItemResponse = {
  id: string;
  kind: FeedItemKind;
  /** The id of the event or of the message. */
  refId: string;
  /** The posting venue. */
  venueId: string;
  read: boolean;
  createdAt: string;
  reason: FeedReason;
  /** Set if `reason` is `savedArea`. */
  areaLabel: string | null;
  venueName: string;
  venueSubject: Subject;
  venueThumbnailUrl: string | null;
  /** Set unless `kind` is `message`. */
  event: EventSummary | null;
  message: FeedMessage | null;
};
export type FeedPage = {
  items: FeedItemResponse[];
  nextCursor: string | null;
  /** In the whole feed. */
  unreadCount: number;
};
export type FeedReadResponse = {
  unreadCount: number;
};
export type FeedReadRequest = {
  /** Omitted or null: every item. */
  ids?: string[] | null;
};
export type FeedbackReceipt = {
  id: string;
};
export type FeedbackCreate = {
  /** Makes a retry idempotent. */
  id?: string;
  text: string;
  contactOk?: boolean;
  /** Stored only for a signed-out sender who sets `contactOk`. */
  email?: string | null;
};
export type FeedbackResponse = {
  id: string;
  text: string;
  contactOk: boolean;
  /** Null without the sender's consent, and after the sender's account is deleted. */
  email: string | null;
  createdAt: string;
  resolvedAt: string | null;
};
export type FeedbackList = {
  items: FeedbackResponse[];
  /** The length of the whole queue. `items` holds its first 200. */
  totalCount: number;
};
export type HealthResponse = {
  status: "ok";
};
export type LiveAuthFrame = {
  token: string;
  pushToken?: string | null;
};
export type LiveReadyFrame = {
  type: "ready";
  heartbeatIntervalSeconds: number;
};
export type LiveTopic = "feed" | "claim";
export type LiveUpdateFrame = {
  type: "update";
  topics: LiveTopic[];
};
export type PushPayload = {
  title: string;
  body: string;
  venueId: string;
  eventId: string | null;
  link: string | null;
};
export type LivePushFrame = {
  type: "push";
  payload: PushPayload;
};
export type LiveHeartbeatFrame = {
  type: "heartbeat";
};
export type LiveFrames = {
  client: LiveAuthFrame;
  server: LiveReadyFrame | LiveUpdateFrame | LivePushFrame | LiveHeartbeatFrame;
};
export type MessageResponse = {
  id: string;
  venueId: string;
  text: string;
  link: string | null;
  visibility: Visibility;
  createdAt: string;
};
export type MessageCreate = {
  id: string;
  /** Its length is counted in code points, without leading and trailing white space. */
  text: string;
  link?: string | null;
};
export type VenueMessageList = {
  items: MessageResponse[];
  followerCount: number;
  /** Messages per venue per calendar day in Europe/London. */
  dailyLimit: number;
  remainingCount: number;
};
export type ModerationCounts = {
  claimCount: number;
  /** Includes reports. */
  correctionCount: number;
  feedbackCount: number;
  hiddenCount: number;
};
export type ContentList = {
  items: ContentSummary[];
};
export type ContentTarget = {
  targetType: ContentType;
  targetId: string;
};
export type OwnerList = {
  items: OwnerResponse[];
};
export type OrganiserCreate = {
  id: string;
  name: string;
  about?: string;
  website?: string | null;
};
export type OrganiserUpdate = {
  /** The `version` that the form loaded. If it is stale: 409, code `version_conflict`. */
  expectedVersion?: number | null;
  name?: string | null;
  about?: string | null;
  website?: string | null;
};
export type BodyUploadVenuePhoto = {
  file: Blob;
};
export type EditorPhotoList = {
  items: EditorPhoto[];
};
export type PhotoOrder = {
  /** These come first. Any other photo, such as a colleague's new one, follows in its order. */
  photoIds: string[];
};
export type PushTokenCreate = {
  token: string;
};
export type SaveTargetType = "venue" | "event";
export type SaveResponse = {
  id: string;
  targetType: SaveTargetType;
  targetId: string;
  createdAt: string;
  venue: VenueSummary | null;
  event: EventSummary | null;
};
export type SaveList = {
  items: SaveResponse[];
};
export type SaveTarget = {
  targetType: SaveTargetType;
  targetId: string;
};
export type VenuePageList = {
  items: VenueResponse[];
};
