import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "accountMail",
  "employees",
  "alerts",
  "auth",
  "corrections",
  "devices",
  "stations",
  "enrollments",
  "imports",
  "apiKeys",
  "integration",
  "live",
  "markRequests",
  "marks",
  "org",
  "payPeriods",
  "reports",
  "review",
  "rollCall",
  "shifts",
  "system",
  "webhooks",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getMailStatus: build.query<GetMailStatusApiResponse, GetMailStatusApiArg>(
        {
          query: () => ({ url: `/mail-status` }),
          providesTags: ["accountMail"],
        },
      ),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/request-password-reset`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["accountMail"],
      }),
      resetPassword: build.mutation<
        ResetPasswordApiResponse,
        ResetPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset-password`,
          method: "POST",
          body: queryArg.resetPasswordRequest,
        }),
        invalidatesTags: ["accountMail"],
      }),
      getEmployeeAccount: build.query<
        GetEmployeeAccountApiResponse,
        GetEmployeeAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/account`,
        }),
        providesTags: ["employees"],
      }),
      resetEmployeePassword: build.mutation<
        ResetEmployeePasswordApiResponse,
        ResetEmployeePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/reset-password`,
          method: "POST",
        }),
        invalidatesTags: ["accountMail"],
      }),
      inviteEmployee: build.mutation<
        InviteEmployeeApiResponse,
        InviteEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/invite`,
          method: "POST",
          body: queryArg.invitationRequest,
        }),
        invalidatesTags: ["accountMail"],
      }),
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: (queryArg) => ({
          url: `/alerts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["alerts"],
      }),
      getAlertSummary: build.query<
        GetAlertSummaryApiResponse,
        GetAlertSummaryApiArg
      >({
        query: () => ({ url: `/alerts/summary` }),
        providesTags: ["alerts"],
      }),
      readAlerts: build.mutation<ReadAlertsApiResponse, ReadAlertsApiArg>({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["alerts"],
      }),
      getAlertSettings: build.query<
        GetAlertSettingsApiResponse,
        GetAlertSettingsApiArg
      >({
        query: () => ({ url: `/alert-settings` }),
        providesTags: ["alerts"],
      }),
      replaceAlertSettings: build.mutation<
        ReplaceAlertSettingsApiResponse,
        ReplaceAlertSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/alert-settings`,
          method: "PUT",
          body: queryArg.alertSettings,
        }),
        invalidatesTags: ["alerts"],
      }),
      registerOrg: build.mutation<RegisterOrgApiResponse, RegisterOrgApiArg>({
        query: (queryArg) => ({
          url: `/auth/register-org`,
          method: "POST",
          body: queryArg.registerOrgRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      joinOrg: build.mutation<JoinOrgApiResponse, JoinOrgApiArg>({
        query: (queryArg) => ({
          url: `/auth/join`,
          method: "POST",
          body: queryArg.joinOrgRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      login: build.mutation<LoginApiResponse, LoginApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      logout: build.mutation<LogoutApiResponse, LogoutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: "POST",
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/change-password`,
          method: "POST",
          body: queryArg.changePasswordRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["auth"],
      }),
      listAdmins: build.query<ListAdminsApiResponse, ListAdminsApiArg>({
        query: (queryArg) => ({
          url: `/admins`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["auth"],
      }),
      createAdmin: build.mutation<CreateAdminApiResponse, CreateAdminApiArg>({
        query: (queryArg) => ({
          url: `/admins`,
          method: "POST",
          body: queryArg.createAdminRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      removeAdmin: build.mutation<RemoveAdminApiResponse, RemoveAdminApiArg>({
        query: (queryArg) => ({
          url: `/admins/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["auth"],
      }),
      createCorrection: build.mutation<
        CreateCorrectionApiResponse,
        CreateCorrectionApiArg
      >({
        query: (queryArg) => ({
          url: `/corrections`,
          method: "POST",
          body: queryArg.correctionRequest,
        }),
        invalidatesTags: ["corrections"],
      }),
      listCorrections: build.query<
        ListCorrectionsApiResponse,
        ListCorrectionsApiArg
      >({
        query: (queryArg) => ({
          url: `/corrections`,
          params: {
            employeeId: queryArg.employeeId,
            workDate: queryArg.workDate,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["corrections"],
      }),
      previewCorrection: build.mutation<
        PreviewCorrectionApiResponse,
        PreviewCorrectionApiArg
      >({
        query: (queryArg) => ({
          url: `/corrections/preview`,
          method: "POST",
          body: queryArg.correctionRequest,
        }),
        invalidatesTags: ["corrections"],
      }),
      previewVoids: build.mutation<PreviewVoidsApiResponse, PreviewVoidsApiArg>(
        {
          query: (queryArg) => ({
            url: `/corrections/preview-voids`,
            method: "POST",
            body: queryArg.voidsPreviewRequest,
          }),
          invalidatesTags: ["corrections"],
        },
      ),
      createPairingCode: build.mutation<
        CreatePairingCodeApiResponse,
        CreatePairingCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/pairing-codes`,
          method: "POST",
          body: queryArg.createPairingCodeRequest,
        }),
        invalidatesTags: ["devices"],
      }),
      cancelPairingCode: build.mutation<
        CancelPairingCodeApiResponse,
        CancelPairingCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/pairing-codes/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["devices"],
      }),
      pairDevice: build.mutation<PairDeviceApiResponse, PairDeviceApiArg>({
        query: (queryArg) => ({
          url: `/devices/pair`,
          method: "POST",
          body: queryArg.pairDeviceRequest,
        }),
        invalidatesTags: ["stations"],
      }),
      completePairing: build.mutation<
        CompletePairingApiResponse,
        CompletePairingApiArg
      >({
        query: () => ({ url: `/devices/complete-pairing`, method: "POST" }),
        invalidatesTags: ["stations"],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: (queryArg) => ({
          url: `/devices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["devices"],
      }),
      getDevice: build.query<GetDeviceApiResponse, GetDeviceApiArg>({
        query: (queryArg) => ({
          url: `/devices/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["devices"],
      }),
      updateDevice: build.mutation<UpdateDeviceApiResponse, UpdateDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/devices/${encodeURIComponent(String(queryArg.id))}`,
            method: "PATCH",
            body: queryArg.updateDeviceRequest,
          }),
          invalidatesTags: ["devices"],
        },
      ),
      getRoster: build.query<GetRosterApiResponse, GetRosterApiArg>({
        query: (queryArg) => ({
          url: `/devices/roster`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["stations"],
      }),
      sendHeartbeat: build.mutation<
        SendHeartbeatApiResponse,
        SendHeartbeatApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/heartbeat`,
          method: "POST",
          body: queryArg.heartbeatRequest,
        }),
        invalidatesTags: ["stations"],
      }),
      verifyAdmin: build.mutation<VerifyAdminApiResponse, VerifyAdminApiArg>({
        query: (queryArg) => ({
          url: `/devices/verify-admin`,
          method: "POST",
          body: queryArg.verifyAdminRequest,
        }),
        invalidatesTags: ["stations"],
      }),
      changePinAtStation: build.mutation<
        ChangePinAtStationApiResponse,
        ChangePinAtStationApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/change-pin`,
          method: "POST",
          body: queryArg.changePinAtStationRequest,
        }),
        invalidatesTags: ["stations"],
      }),
      reportLockout: build.mutation<
        ReportLockoutApiResponse,
        ReportLockoutApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/lockouts`,
          method: "POST",
          body: queryArg.reportLockoutRequest,
        }),
        invalidatesTags: ["stations"],
      }),
      listEmployees: build.query<ListEmployeesApiResponse, ListEmployeesApiArg>(
        {
          query: (queryArg) => ({
            url: `/employees`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["employees"],
        },
      ),
      createEmployee: build.mutation<
        CreateEmployeeApiResponse,
        CreateEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees`,
          method: "POST",
          body: queryArg.createEmployeeRequest,
        }),
        invalidatesTags: ["employees"],
      }),
      getEmployee: build.query<GetEmployeeApiResponse, GetEmployeeApiArg>({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["employees"],
      }),
      updateEmployee: build.mutation<
        UpdateEmployeeApiResponse,
        UpdateEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.updateEmployeeRequest,
        }),
        invalidatesTags: ["employees"],
      }),
      resetEmployeePin: build.mutation<
        ResetEmployeePinApiResponse,
        ResetEmployeePinApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/reset-pin`,
          method: "POST",
        }),
        invalidatesTags: ["employees"],
      }),
      createEnrollment: build.mutation<
        CreateEnrollmentApiResponse,
        CreateEnrollmentApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments`,
          method: "POST",
          body: queryArg.enrollmentUpload,
        }),
        invalidatesTags: ["enrollments"],
      }),
      listEnrollments: build.query<
        ListEnrollmentsApiResponse,
        ListEnrollmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["enrollments"],
      }),
      approveEnrollment: build.mutation<
        ApproveEnrollmentApiResponse,
        ApproveEnrollmentApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["enrollments"],
      }),
      rejectEnrollment: build.mutation<
        RejectEnrollmentApiResponse,
        RejectEnrollmentApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments/${encodeURIComponent(String(queryArg.id))}/reject`,
          method: "POST",
        }),
        invalidatesTags: ["enrollments"],
      }),
      changeOwnPin: build.mutation<ChangeOwnPinApiResponse, ChangeOwnPinApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/pin`,
            method: "POST",
            body: queryArg.changeOwnPinRequest,
          }),
          invalidatesTags: ["enrollments"],
        },
      ),
      unlinkEmployeeAccount: build.mutation<
        UnlinkEmployeeAccountApiResponse,
        UnlinkEmployeeAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/unlink-account`,
          method: "POST",
        }),
        invalidatesTags: ["employees"],
      }),
      previewImport: build.mutation<
        PreviewImportApiResponse,
        PreviewImportApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/import/preview`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["imports"],
      }),
      commitImport: build.mutation<CommitImportApiResponse, CommitImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/employees/import/commit`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["imports"],
        },
      ),
      listImportBatches: build.query<
        ListImportBatchesApiResponse,
        ListImportBatchesApiArg
      >({
        query: (queryArg) => ({
          url: `/import-batches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      reissueImportPins: build.mutation<
        ReissueImportPinsApiResponse,
        ReissueImportPinsApiArg
      >({
        query: (queryArg) => ({
          url: `/import-batches/${encodeURIComponent(String(queryArg.id))}/reissue-pins`,
          method: "POST",
        }),
        invalidatesTags: ["imports"],
      }),
      listApiKeys: build.query<ListApiKeysApiResponse, ListApiKeysApiArg>({
        query: (queryArg) => ({
          url: `/api-keys`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["apiKeys"],
      }),
      createApiKey: build.mutation<CreateApiKeyApiResponse, CreateApiKeyApiArg>(
        {
          query: (queryArg) => ({
            url: `/api-keys`,
            method: "POST",
            body: queryArg.createApiKeyRequest,
          }),
          invalidatesTags: ["apiKeys"],
        },
      ),
      revokeApiKey: build.mutation<RevokeApiKeyApiResponse, RevokeApiKeyApiArg>(
        {
          query: (queryArg) => ({
            url: `/api-keys/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["apiKeys"],
        },
      ),
      listIntegrationMarks: build.query<
        ListIntegrationMarksApiResponse,
        ListIntegrationMarksApiArg
      >({
        query: (queryArg) => ({
          url: `/api/v1/attendance`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["integration"],
      }),
      listIntegrationEmployees: build.query<
        ListIntegrationEmployeesApiResponse,
        ListIntegrationEmployeesApiArg
      >({
        query: (queryArg) => ({
          url: `/api/v1/employees`,
          params: {
            employeeId: queryArg.employeeId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["integration"],
      }),
      listIntegrationSites: build.query<
        ListIntegrationSitesApiResponse,
        ListIntegrationSitesApiArg
      >({
        query: (queryArg) => ({
          url: `/api/v1/sites`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["integration"],
      }),
      listIntegrationTimesheets: build.query<
        ListIntegrationTimesheetsApiResponse,
        ListIntegrationTimesheetsApiArg
      >({
        query: (queryArg) => ({
          url: `/api/v1/timesheets`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["integration"],
      }),
      listIntegrationChanges: build.query<
        ListIntegrationChangesApiResponse,
        ListIntegrationChangesApiArg
      >({
        query: (queryArg) => ({
          url: `/api/v1/changes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["integration"],
      }),
      getLive: build.query<GetLiveApiResponse, GetLiveApiArg>({
        query: (queryArg) => ({
          url: `/live`,
          params: {
            siteId: queryArg.siteId,
          },
        }),
        providesTags: ["live"],
      }),
      getOwnStatus: build.query<GetOwnStatusApiResponse, GetOwnStatusApiArg>({
        query: () => ({ url: `/me/status` }),
        providesTags: ["live"],
      }),
      createMarkRequest: build.mutation<
        CreateMarkRequestApiResponse,
        CreateMarkRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/mark-requests`,
          method: "POST",
          body: queryArg.newMarkRequest,
        }),
        invalidatesTags: ["markRequests"],
      }),
      listMarkRequests: build.query<
        ListMarkRequestsApiResponse,
        ListMarkRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/mark-requests`,
          params: {
            status: queryArg.status,
            from: queryArg["from"],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["markRequests"],
      }),
      approveMarkRequest: build.mutation<
        ApproveMarkRequestApiResponse,
        ApproveMarkRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/mark-requests/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["markRequests"],
      }),
      rejectMarkRequest: build.mutation<
        RejectMarkRequestApiResponse,
        RejectMarkRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/mark-requests/${encodeURIComponent(String(queryArg.id))}/reject`,
          method: "POST",
          body: queryArg.markRequestRejection,
        }),
        invalidatesTags: ["markRequests"],
      }),
      createMark: build.mutation<CreateMarkApiResponse, CreateMarkApiArg>({
        query: (queryArg) => ({
          url: `/marks`,
          method: "POST",
          body: queryArg.markUpload,
        }),
        invalidatesTags: ["marks"],
      }),
      listMarks: build.query<ListMarksApiResponse, ListMarksApiArg>({
        query: (queryArg) => ({
          url: `/marks`,
          params: {
            employeeId: queryArg.employeeId,
            siteId: queryArg.siteId,
            from: queryArg["from"],
            to: queryArg.to,
            order: queryArg.order,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["marks"],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoRef))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ["marks"],
      }),
      getOrg: build.query<GetOrgApiResponse, GetOrgApiArg>({
        query: () => ({ url: `/org` }),
        providesTags: ["org"],
      }),
      updateOrg: build.mutation<UpdateOrgApiResponse, UpdateOrgApiArg>({
        query: (queryArg) => ({
          url: `/org`,
          method: "PATCH",
          body: queryArg.updateOrgRequest,
        }),
        invalidatesTags: ["org"],
      }),
      replaceJoinCode: build.mutation<
        ReplaceJoinCodeApiResponse,
        ReplaceJoinCodeApiArg
      >({
        query: () => ({ url: `/org/join-code`, method: "POST" }),
        invalidatesTags: ["org"],
      }),
      listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["org"],
      }),
      createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          method: "POST",
          body: queryArg.siteRequest,
        }),
        invalidatesTags: ["org"],
      }),
      renameSite: build.mutation<RenameSiteApiResponse, RenameSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.siteRequest,
        }),
        invalidatesTags: ["org"],
      }),
      listPayPeriodRows: build.query<
        ListPayPeriodRowsApiResponse,
        ListPayPeriodRowsApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["payPeriods"],
      }),
      getPayPeriodTotals: build.query<
        GetPayPeriodTotalsApiResponse,
        GetPayPeriodTotalsApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods/totals`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["payPeriods"],
      }),
      exportPayPeriod: build.query<
        ExportPayPeriodApiResponse,
        ExportPayPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods/export`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["payPeriods"],
      }),
      listIntegrationPayPeriodRows: build.query<
        ListIntegrationPayPeriodRowsApiResponse,
        ListIntegrationPayPeriodRowsApiArg
      >({
        query: (queryArg) => ({
          url: `/api/v1/pay-periods`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["integration"],
      }),
      listPeriodLocks: build.query<
        ListPeriodLocksApiResponse,
        ListPeriodLocksApiArg
      >({
        query: (queryArg) => ({
          url: `/period-locks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["payPeriods"],
      }),
      lockPeriod: build.mutation<LockPeriodApiResponse, LockPeriodApiArg>({
        query: (queryArg) => ({
          url: `/period-locks`,
          method: "POST",
          body: queryArg.lockPeriodRequest,
        }),
        invalidatesTags: ["payPeriods"],
      }),
      unlockPeriod: build.mutation<UnlockPeriodApiResponse, UnlockPeriodApiArg>(
        {
          query: (queryArg) => ({
            url: `/period-locks/${encodeURIComponent(String(queryArg.id))}/unlock`,
            method: "POST",
            body: queryArg.unlockPeriodRequest,
          }),
          invalidatesTags: ["payPeriods"],
        },
      ),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/delete-account`,
          method: "POST",
          body: queryArg.deleteAccountRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      scheduleOrgDeletion: build.mutation<
        ScheduleOrgDeletionApiResponse,
        ScheduleOrgDeletionApiArg
      >({
        query: (queryArg) => ({
          url: `/org/deletion`,
          method: "POST",
          body: queryArg.scheduleOrgDeletionRequest,
        }),
        invalidatesTags: ["org"],
      }),
      cancelOrgDeletion: build.mutation<
        CancelOrgDeletionApiResponse,
        CancelOrgDeletionApiArg
      >({
        query: () => ({ url: `/org/deletion`, method: "DELETE" }),
        invalidatesTags: ["org"],
      }),
      listReportRows: build.query<
        ListReportRowsApiResponse,
        ListReportRowsApiArg
      >({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["reports"],
      }),
      getReportTotals: build.query<
        GetReportTotalsApiResponse,
        GetReportTotalsApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/totals`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["reports"],
      }),
      getExportCheck: build.query<
        GetExportCheckApiResponse,
        GetExportCheckApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/export-check`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["reports"],
      }),
      exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/export`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            siteId: queryArg.siteId,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["reports"],
      }),
      listReviewItems: build.query<
        ListReviewItemsApiResponse,
        ListReviewItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/review`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["review"],
      }),
      getReviewCount: build.query<
        GetReviewCountApiResponse,
        GetReviewCountApiArg
      >({
        query: () => ({ url: `/review/count` }),
        providesTags: ["review"],
      }),
      decideReviewItems: build.mutation<
        DecideReviewItemsApiResponse,
        DecideReviewItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/review/decisions`,
          method: "POST",
          body: queryArg.reviewDecisionRequest,
        }),
        invalidatesTags: ["review"],
      }),
      getRollCall: build.query<GetRollCallApiResponse, GetRollCallApiArg>({
        query: () => ({ url: `/roll-call` }),
        providesTags: ["rollCall"],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: () => ({ url: `/shifts` }),
        providesTags: ["shifts"],
      }),
      createShift: build.mutation<CreateShiftApiResponse, CreateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          method: "POST",
          body: queryArg.shiftRequest,
        }),
        invalidatesTags: ["shifts"],
      }),
      updateShift: build.mutation<UpdateShiftApiResponse, UpdateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.shiftRequest,
        }),
        invalidatesTags: ["shifts"],
      }),
      removeShift: build.mutation<RemoveShiftApiResponse, RemoveShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["shifts"],
      }),
      listShiftAssignments: build.query<
        ListShiftAssignmentsApiResponse,
        ListShiftAssignmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/shift-assignments`,
          params: {
            employeeId: queryArg.employeeId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["shifts"],
      }),
      assignShift: build.mutation<AssignShiftApiResponse, AssignShiftApiArg>({
        query: (queryArg) => ({
          url: `/shift-assignments`,
          method: "POST",
          body: queryArg.assignShiftRequest,
        }),
        invalidatesTags: ["shifts"],
      }),
      listOwnShiftDays: build.query<
        ListOwnShiftDaysApiResponse,
        ListOwnShiftDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/me/shift-days`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["shifts"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/healthz` }),
        providesTags: ["system"],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/readyz` }),
        providesTags: ["system"],
      }),
      getOpenApiDocument: build.query<
        GetOpenApiDocumentApiResponse,
        GetOpenApiDocumentApiArg
      >({
        query: () => ({ url: `/openapi.yaml` }),
        providesTags: ["system"],
      }),
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: () => ({ url: `/ws` }),
        providesTags: ["system"],
      }),
      listWebhooks: build.query<ListWebhooksApiResponse, ListWebhooksApiArg>({
        query: (queryArg) => ({
          url: `/webhooks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["webhooks"],
      }),
      createWebhook: build.mutation<
        CreateWebhookApiResponse,
        CreateWebhookApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks`,
          method: "POST",
          body: queryArg.createWebhookRequest,
        }),
        invalidatesTags: ["webhooks"],
      }),
      updateWebhook: build.mutation<
        UpdateWebhookApiResponse,
        UpdateWebhookApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.updateWebhookRequest,
        }),
        invalidatesTags: ["webhooks"],
      }),
      deleteWebhook: build.mutation<
        DeleteWebhookApiResponse,
        DeleteWebhookApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["webhooks"],
      }),
      replaceWebhookSecret: build.mutation<
        ReplaceWebhookSecretApiResponse,
        ReplaceWebhookSecretApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${encodeURIComponent(String(queryArg.id))}/secret`,
          method: "POST",
        }),
        invalidatesTags: ["webhooks"],
      }),
      sendWebhookTest: build.mutation<
        SendWebhookTestApiResponse,
        SendWebhookTestApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${encodeURIComponent(String(queryArg.id))}/test`,
          method: "POST",
        }),
        invalidatesTags: ["webhooks"],
      }),
      listWebhookDeliveries: build.query<
        ListWebhookDeliveriesApiResponse,
        ListWebhookDeliveriesApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${encodeURIComponent(String(queryArg.id))}/deliveries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["webhooks"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetMailStatusApiResponse =
  /** status 200 Whether an SMTP server is configured. */ MailStatus;
export type GetMailStatusApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ResetPasswordApiResponse =
  /** status 200 The user is signed in. */ AuthSession;
export type ResetPasswordApiArg = {
  resetPasswordRequest: ResetPasswordRequest;
};
export type GetEmployeeAccountApiResponse =
  /** status 200 The account's e-mail address. */ EmployeeAccount;
export type GetEmployeeAccountApiArg = {
  id: string;
};
export type ResetEmployeePasswordApiResponse =
  /** status 200 The new password, which is not shown again. */ TemporaryPassword;
export type ResetEmployeePasswordApiArg = {
  id: string;
};
export type InviteEmployeeApiResponse = unknown;
export type InviteEmployeeApiArg = {
  id: string;
  invitationRequest: InvitationRequest;
};
export type ListAlertsApiResponse =
  /** status 200 One page of alerts. */ AlertList;
export type ListAlertsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type GetAlertSummaryApiResponse =
  /** status 200 The count. */ AlertSummary;
export type GetAlertSummaryApiArg = void;
export type ReadAlertsApiResponse = unknown;
export type ReadAlertsApiArg = {
  id: string;
};
export type GetAlertSettingsApiResponse =
  /** status 200 The settings. */ AlertSettings;
export type GetAlertSettingsApiArg = void;
export type ReplaceAlertSettingsApiResponse =
  /** status 200 The stored settings. */ AlertSettings;
export type ReplaceAlertSettingsApiArg = {
  alertSettings: AlertSettings;
};
export type RegisterOrgApiResponse =
  /** status 201 The administrator is signed in. */ AuthSession;
export type RegisterOrgApiArg = {
  registerOrgRequest: RegisterOrgRequest;
};
export type JoinOrgApiResponse =
  /** status 201 The account is signed in and has yet to enroll. */ AuthSession;
export type JoinOrgApiArg = {
  joinOrgRequest: JoinOrgRequest;
};
export type LoginApiResponse =
  /** status 200 The user is signed in. */ AuthSession;
export type LoginApiArg = {
  loginRequest: LoginRequest;
};
export type RefreshSessionApiResponse =
  /** status 200 The new tokens. */ AuthSession;
export type RefreshSessionApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type LogoutApiResponse = unknown;
export type LogoutApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type GetMeApiResponse = /** status 200 The caller. */ Me;
export type GetMeApiArg = void;
export type ListAdminsApiResponse =
  /** status 200 A page of administrators. */ UserList;
export type ListAdminsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type CreateAdminApiResponse =
  /** status 201 The new administrator. */ User;
export type CreateAdminApiArg = {
  createAdminRequest: CreateAdminRequest;
};
export type RemoveAdminApiResponse = unknown;
export type RemoveAdminApiArg = {
  id: string;
};
export type CreateCorrectionApiResponse =
  /** status 201 The added or voided mark. */ CorrectionResult;
export type CreateCorrectionApiArg = {
  correctionRequest: CorrectionRequest;
};
export type ListCorrectionsApiResponse =
  /** status 200 One page of corrections. */ CorrectionPage;
export type ListCorrectionsApiArg = {
  employeeId?: string;
  /** Only corrections of a mark on this work date, or moved away from it. */
  workDate?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type PreviewCorrectionApiResponse =
  /** status 200 Every work date that would change, oldest first. */ CorrectionPreview;
export type PreviewCorrectionApiArg = {
  correctionRequest: CorrectionRequest;
};
export type PreviewVoidsApiResponse =
  /** status 200 The changed days, newest first. */ VoidsPreview;
export type PreviewVoidsApiArg = {
  voidsPreviewRequest: VoidsPreviewRequest;
};
export type CreatePairingCodeApiResponse =
  /** status 201 The code to enter on the phone. */ PairingCode;
export type CreatePairingCodeApiArg = {
  createPairingCodeRequest: CreatePairingCodeRequest;
};
export type CancelPairingCodeApiResponse = unknown;
export type CancelPairingCodeApiArg = {
  id: string;
};
export type PairDeviceApiResponse =
  | /** status 201 The station is active. */ Pairing
  | /** status 202 More than 50 invalid codes were tried across all addresses in 10 minutes. The station has
the status `pairing`, and `pinKey` is withheld until an administrator confirms the phone.
The station polls the heartbeat, then calls `completePairing`.
 */ Pairing;
export type PairDeviceApiArg = {
  pairDeviceRequest: PairDeviceRequest;
};
export type CompletePairingApiResponse =
  /** status 200 The PIN key. */ CompletedPairing;
export type CompletePairingApiArg = void;
export type ListDevicesApiResponse =
  /** status 200 A page of stations. */ DeviceList;
export type ListDevicesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type GetDeviceApiResponse = /** status 200 The station. */ DeviceDetail;
export type GetDeviceApiArg = {
  id: string;
};
export type UpdateDeviceApiResponse =
  /** status 200 The changed station. */ Device;
export type UpdateDeviceApiArg = {
  id: string;
  updateDeviceRequest: UpdateDeviceRequest;
};
export type GetRosterApiResponse =
  /** status 200 A page of the roster. */ Roster;
export type GetRosterApiArg = {
  /** The `nextCursor` of the previous answer. */
  cursor?: string;
  /** The greatest number of employees in the page; 1,000 when omitted. */
  limit?: number;
};
export type SendHeartbeatApiResponse =
  /** status 200 The station's status and the server's time. */ Heartbeat;
export type SendHeartbeatApiArg = {
  heartbeatRequest: HeartbeatRequest;
};
export type VerifyAdminApiResponse = unknown;
export type VerifyAdminApiArg = {
  verifyAdminRequest: VerifyAdminRequest;
};
export type ChangePinAtStationApiResponse = unknown;
export type ChangePinAtStationApiArg = {
  changePinAtStationRequest: ChangePinAtStationRequest;
};
export type ReportLockoutApiResponse = unknown;
export type ReportLockoutApiArg = {
  reportLockoutRequest: ReportLockoutRequest;
};
export type ListEmployeesApiResponse =
  /** status 200 One page of employees. */ EmployeeList;
export type ListEmployeesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type CreateEmployeeApiResponse =
  /** status 201 The employee, with a temporary PIN when the request had no `pin`. */ CreatedEmployee;
export type CreateEmployeeApiArg = {
  createEmployeeRequest: CreateEmployeeRequest;
};
export type GetEmployeeApiResponse = /** status 200 The employee. */ Employee;
export type GetEmployeeApiArg = {
  id: string;
};
export type UpdateEmployeeApiResponse =
  /** status 200 The employee after the change. */ Employee;
export type UpdateEmployeeApiArg = {
  id: string;
  updateEmployeeRequest: UpdateEmployeeRequest;
};
export type ResetEmployeePinApiResponse =
  /** status 200 The new PIN, which cannot be read again. */ ResetPin;
export type ResetEmployeePinApiArg = {
  id: string;
};
export type CreateEnrollmentApiResponse =
  /** status 201 The pending enrollment. */ OwnEnrollment;
export type CreateEnrollmentApiArg = {
  enrollmentUpload: EnrollmentUpload;
};
export type ListEnrollmentsApiResponse =
  /** status 200 One page of enrollments. */ EnrollmentList;
export type ListEnrollmentsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type ApproveEnrollmentApiResponse =
  /** status 200 The approved enrollment. */ OwnEnrollment;
export type ApproveEnrollmentApiArg = {
  id: string;
};
export type RejectEnrollmentApiResponse =
  /** status 200 The rejected enrollment. */ OwnEnrollment;
export type RejectEnrollmentApiArg = {
  id: string;
};
export type ChangeOwnPinApiResponse = unknown;
export type ChangeOwnPinApiArg = {
  changeOwnPinRequest: ChangeOwnPinRequest;
};
export type UnlinkEmployeeAccountApiResponse =
  /** status 200 The new PIN, which cannot be read again. */ ResetPin;
export type UnlinkEmployeeAccountApiArg = {
  id: string;
};
export type PreviewImportApiResponse =
  /** status 200 The result that a commit would have. */ ImportResult;
export type PreviewImportApiArg = {
  body: {
    file: Blob;
  };
};
export type CommitImportApiResponse =
  /** status 200 The rows, with a temporary PIN on each valid one. */ ImportResult;
export type CommitImportApiArg = {
  body: {
    file: Blob;
    /** Generated by the server when omitted. */
    batchId?: string;
  };
};
export type ListImportBatchesApiResponse =
  /** status 200 One page of import batches. */ ImportBatchList;
export type ListImportBatchesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type ReissueImportPinsApiResponse =
  /** status 200 The employees with their new PINs, in file order. */ ReissuedPins;
export type ReissueImportPinsApiArg = {
  id: string;
};
export type ListApiKeysApiResponse =
  /** status 200 A page of keys. */ ApiKeyList;
export type ListApiKeysApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type CreateApiKeyApiResponse =
  /** status 201 The new key. This is the only answer that holds its full text. */ CreatedApiKey;
export type CreateApiKeyApiArg = {
  createApiKeyRequest: CreateApiKeyRequest;
};
export type RevokeApiKeyApiResponse = unknown;
export type RevokeApiKeyApiArg = {
  id: string;
};
export type ListIntegrationMarksApiResponse =
  /** status 200 A page of marks. */ MarkPage;
export type ListIntegrationMarksApiArg = {
  /** First work date, inclusive. */
  from?: string;
  /** Last work date, inclusive. */
  to?: string;
  siteId?: string;
  employeeId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type ListIntegrationEmployeesApiResponse =
  /** status 200 A page of employees. */ EmployeeList;
export type ListIntegrationEmployeesApiArg = {
  employeeId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type ListIntegrationSitesApiResponse =
  /** status 200 A page of sites. */ SiteList;
export type ListIntegrationSitesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type ListIntegrationTimesheetsApiResponse =
  /** status 200 A page of rows. */ ReportPage;
export type ListIntegrationTimesheetsApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type ListIntegrationChangesApiResponse =
  /** status 200 A page of the feed. */ MarkChanges;
export type ListIntegrationChangesApiArg = {
  /** The `nextCursor` of the previous answer. */
  cursor?: string;
  /** The greatest number of marks in the page; 1,000 when omitted. */
  limit?: number;
};
export type GetLiveApiResponse = /** status 200 Counts and rows. */ Live;
export type GetLiveApiArg = {
  siteId?: string;
};
export type GetOwnStatusApiResponse = /** status 200 The status. */ OwnStatus;
export type GetOwnStatusApiArg = void;
export type CreateMarkRequestApiResponse =
  /** status 201 The pending request. */ MarkRequest;
export type CreateMarkRequestApiArg = {
  newMarkRequest: NewMarkRequest;
};
export type ListMarkRequestsApiResponse =
  /** status 200 One page of requests. */ MarkRequestList;
export type ListMarkRequestsApiArg = {
  status?: ApprovalStatus;
  /** First work date, inclusive. */
  from?: string;
  /** Last work date, inclusive. */
  to?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type ApproveMarkRequestApiResponse =
  /** status 200 The approved request. */ MarkRequest;
export type ApproveMarkRequestApiArg = {
  id: string;
};
export type RejectMarkRequestApiResponse =
  /** status 200 The rejected request. */ MarkRequest;
export type RejectMarkRequestApiArg = {
  id: string;
  markRequestRejection: MarkRequestRejection;
};
export type CreateMarkApiResponse =
  | /** status 200 The mark that this caller stored earlier under the same id. */ Mark
  | /** status 201 The new mark. */ Mark;
export type CreateMarkApiArg = {
  markUpload: MarkUpload;
};
export type ListMarksApiResponse =
  /** status 200 One page of marks. */ MarkPage;
export type ListMarksApiArg = {
  employeeId?: string;
  siteId?: string;
  /** First work date, inclusive. */
  from?: string;
  /** Last work date, inclusive. */
  to?: string;
  /** `asc` (the default) lists the oldest mark first. */
  order?: MarkOrder;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type GetPhotoApiResponse = /** status 200 The photo. */ Blob;
export type GetPhotoApiArg = {
  photoRef: string;
  /** `thumbnail` is at most 160 px wide; `full` is the default. */
  size?: PhotoSize;
};
export type GetOrgApiResponse = /** status 200 The organisation. */ Org;
export type GetOrgApiArg = void;
export type UpdateOrgApiResponse =
  /** status 200 The changed organisation. */ Org;
export type UpdateOrgApiArg = {
  updateOrgRequest: UpdateOrgRequest;
};
export type ReplaceJoinCodeApiResponse =
  /** status 200 The organisation with its new join code. */ Org;
export type ReplaceJoinCodeApiArg = void;
export type ListSitesApiResponse = /** status 200 A page of sites. */ SiteList;
export type ListSitesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type CreateSiteApiResponse = /** status 201 The new site. */ Site;
export type CreateSiteApiArg = {
  siteRequest: SiteRequest;
};
export type RenameSiteApiResponse = /** status 200 The renamed site. */ Site;
export type RenameSiteApiArg = {
  id: string;
  siteRequest: SiteRequest;
};
export type ListPayPeriodRowsApiResponse =
  /** status 200 A page of rows. */ PayPeriodPage;
export type ListPayPeriodRowsApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type GetPayPeriodTotalsApiResponse =
  /** status 200 The totals. */ PayPeriodTotals;
export type GetPayPeriodTotalsApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
};
export type ExportPayPeriodApiResponse = /** status 200 The file. */ string;
export type ExportPayPeriodApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
};
export type ListIntegrationPayPeriodRowsApiResponse =
  /** status 200 A page of rows. */ PayPeriodPage;
export type ListIntegrationPayPeriodRowsApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type ListPeriodLocksApiResponse =
  /** status 200 A page of locks. */ PeriodLockList;
export type ListPeriodLocksApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type LockPeriodApiResponse = /** status 201 The lock. */ PeriodLock;
export type LockPeriodApiArg = {
  lockPeriodRequest: LockPeriodRequest;
};
export type UnlockPeriodApiResponse =
  /** status 200 The lock, with its unlocking. */ PeriodLock;
export type UnlockPeriodApiArg = {
  id: string;
  unlockPeriodRequest: UnlockPeriodRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deleteAccountRequest: DeleteAccountRequest;
};
export type ScheduleOrgDeletionApiResponse =
  /** status 200 The organisation with its `deletionDueAt`. */ Org;
export type ScheduleOrgDeletionApiArg = {
  scheduleOrgDeletionRequest: ScheduleOrgDeletionRequest;
};
export type CancelOrgDeletionApiResponse =
  /** status 200 The organisation. */ Org;
export type CancelOrgDeletionApiArg = void;
export type ListReportRowsApiResponse =
  /** status 200 One page of rows. */ ReportPage;
export type ListReportRowsApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type GetReportTotalsApiResponse =
  /** status 200 The totals. */ ReportTotals;
export type GetReportTotalsApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
};
export type GetExportCheckApiResponse =
  /** status 200 The open points. */ ExportCheck;
export type GetExportCheckApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
};
export type ExportReportApiResponse = /** status 200 The file. */ string;
export type ExportReportApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
  siteId?: string;
  employeeId?: string;
};
export type ListReviewItemsApiResponse =
  /** status 200 One page of items. */ ReviewPage;
export type ListReviewItemsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type GetReviewCountApiResponse =
  /** status 200 The count. */ ReviewCount;
export type GetReviewCountApiArg = void;
export type DecideReviewItemsApiResponse =
  /** status 200 The outcome. */ ReviewDecisionResult;
export type DecideReviewItemsApiArg = {
  reviewDecisionRequest: ReviewDecisionRequest;
};
export type GetRollCallApiResponse = /** status 200 The employees. */ RollCall;
export type GetRollCallApiArg = void;
export type ListShiftsApiResponse = /** status 200 The shifts. */ ShiftList;
export type ListShiftsApiArg = void;
export type CreateShiftApiResponse = /** status 201 The new shift. */ Shift;
export type CreateShiftApiArg = {
  shiftRequest: ShiftRequest;
};
export type UpdateShiftApiResponse = /** status 200 The changed shift. */ Shift;
export type UpdateShiftApiArg = {
  id: string;
  shiftRequest: ShiftRequest;
};
export type RemoveShiftApiResponse = unknown;
export type RemoveShiftApiArg = {
  id: string;
};
export type ListShiftAssignmentsApiResponse =
  /** status 200 A page of assignments. */ ShiftAssignmentList;
export type ListShiftAssignmentsApiArg = {
  employeeId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type AssignShiftApiResponse = unknown;
export type AssignShiftApiArg = {
  assignShiftRequest: AssignShiftRequest;
};
export type ListOwnShiftDaysApiResponse =
  /** status 200 The days. */ ShiftDayList;
export type ListOwnShiftDaysApiArg = {
  /** First work date, inclusive. */
  from: string;
  /** Last work date, inclusive. */
  to: string;
};
export type GetHealthApiResponse =
  /** status 200 The process is running. */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 The server can take requests. */ Health;
export type GetReadinessApiArg = void;
export type GetOpenApiDocumentApiResponse =
  /** status 200 The OpenAPI document. */ Blob;
export type GetOpenApiDocumentApiArg = void;
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type ListWebhooksApiResponse =
  /** status 200 A page of webhooks. */ WebhookList;
export type ListWebhooksApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type CreateWebhookApiResponse =
  /** status 201 The webhook and its secret, which cannot be read again. */ WebhookWithSecret;
export type CreateWebhookApiArg = {
  createWebhookRequest: CreateWebhookRequest;
};
export type UpdateWebhookApiResponse = /** status 200 The webhook. */ Webhook;
export type UpdateWebhookApiArg = {
  id: string;
  updateWebhookRequest: UpdateWebhookRequest;
};
export type DeleteWebhookApiResponse = unknown;
export type DeleteWebhookApiArg = {
  id: string;
};
export type ReplaceWebhookSecretApiResponse =
  /** status 200 The webhook and its new secret, which signs every later attempt. */ WebhookWithSecret;
export type ReplaceWebhookSecretApiArg = {
  id: string;
};
export type SendWebhookTestApiResponse =
  /** status 200 The delivery, which may have failed. */ WebhookDelivery;
export type SendWebhookTestApiArg = {
  id: string;
};
export type ListWebhookDeliveriesApiResponse =
  /** status 200 A page of deliveries. */ WebhookDeliveryList;
export type ListWebhookDeliveriesApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The greatest number of items in the page; 100 when omitted. */
  limit?: number;
};
export type MailStatus = {
  isConfigured: boolean;
};
export type ViolationRule =
  | "required"
  | "min_length"
  | "max_length"
  | "minimum"
  | "maximum"
  | "email"
  | "time_zone"
  | "readable_text"
  | "year_range"
  | "not_future"
  | "max_age";
export type Violation = {
  rule: ViolationRule;
  /** Characters for `min_length` and `max_length`, the value for `minimum` and `maximum`, days for `max_age`. */
  limit?: number;
};
export type Error = {
  /** A stable identifier. Any operation may answer `malformed_request` (400), `unauthenticated` (401),
    `forbidden` (403), `not_found` (404), `body_too_large` (413), `validation_failed` (422),
    `rate_limited` (429), `internal_error` (500) or `unavailable` (503).
     */
  code: string;
  message: string;
  /** The reason for each rejected field, by field name. */
  fields?: {
    [key: string]: string;
  };
  /** With `validation_failed`, the rule that a field in `fields` broke, by field name, for a client
    that words the reason itself. A field may have no entry.
     */
  violations?: {
    [key: string]: Violation;
  };
};
export type MailLanguage = "en" | "es";
export type PasswordResetRequest = {
  email: string;
  language: MailLanguage;
};
export type UserRole = "admin" | "employee";
export type User = {
  id: string;
  orgId: string;
  role: UserRole;
  employeeId: string | null;
  email: string;
};
export type AuthSession = {
  /** Valid for 15 minutes. */
  accessToken: string;
  /** Expires after 90 days without use. */
  refreshToken: string;
  user: User;
};
export type NewPassword = string;
export type ResetPasswordRequest = {
  email: string;
  /** The 8 digits from the e-mail. */
  code: string;
  newPassword: NewPassword;
};
export type EmployeeAccount = {
  /** Null when the employee has no account. */
  email: string | null;
};
export type TemporaryPassword = {
  email: string;
  temporaryPassword: string;
};
export type InvitationRequest = {
  language: MailLanguage;
};
export type AlertKind =
  | "station_offline"
  | "station_clock"
  | "pin_lockout"
  | "enrollment_waiting"
  | "no_show"
  | "digest";
export type AlertSubject = {
  /** The device or the employee. Null for the lockout of an unknown code. */
  id: string | null;
  /** Empty for the lockout of an unknown code. */
  name: string;
  /** The station of a lockout; otherwise the site. */
  locationName: string;
  /** The last heartbeat, the lockout, the enrollment or the start of the shift. */
  at: string;
};
export type AlertDigest = {
  reviewCount: number;
  enrollmentCount: number;
};
export type Alert = {
  id: string;
  kind: AlertKind;
  subjectCount: number;
  /** The first 20 subjects. Empty for a digest. */
  subjects: AlertSubject[];
  digest: AlertDigest | null;
  isUnread: boolean;
  createdAt: string;
};
export type AlertList = {
  items: Alert[];
  nextCursor: string | null;
};
export type AlertSummary = {
  /** Whether any kind is listed in the app. */
  isEnabled: boolean;
  unreadCount: number;
};
export type AlertSettings = {
  /** The kinds that are listed in the app. */
  appKinds: AlertKind[];
  /** The kinds that are sent to every administrator by e-mail. */
  emailKinds: AlertKind[];
  /** In the organisation's time zone. */
  digestHour: number;
  language: MailLanguage;
};
export type TimeZone = string;
export type RegisterOrgRequest = {
  email: string;
  password: NewPassword;
  orgName: string;
  timeZone: TimeZone;
};
export type JoinOrgRequest = {
  /** Letter case, spaces and hyphens are ignored. */
  joinCode: string;
  email: string;
  password: NewPassword;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: NewPassword;
};
export type PhotoRetentionDays = number;
export type Weekday = number;
export type OvertimeThreshold = number;
export type OrgSettings = {
  id: string;
  name: string;
  timeZone: TimeZone;
  employeeModeAllowed: boolean;
  overnightEnabled: boolean;
  photoRetentionDays: PhotoRetentionDays;
  weekStartDay: Weekday;
  overtimeThresholdHours: OvertimeThreshold;
};
export type Site = {
  id: string;
  name: string;
};
export type EmployeeStatus = "pending" | "active" | "inactive" | "rejected";
export type Employee = {
  id: string;
  orgId: string;
  code: string;
  name: string;
  email: string | null;
  siteId: string;
  /** The photo taken at enrollment. */
  photoRef: string | null;
  status: EmployeeStatus;
  createdAt: string;
};
export type ApprovalStatus = "pending" | "approved" | "rejected";
export type OwnEnrollment = {
  id: string;
  status: ApprovalStatus;
  name: string;
  code: string;
  siteId: string;
  createdAt: string;
};
export type Me = {
  user: User;
  org: OrgSettings;
  sites: Site[];
  /** Null for an administrator, and for an employee until enrollment is approved. */
  employee: Employee | null;
  /** The account's newest enrollment, if it has one. */
  enrollment: OwnEnrollment | null;
};
export type UserList = {
  items: User[];
  nextCursor: string | null;
};
export type CreateAdminRequest = {
  email: string;
  password: NewPassword;
};
export type MarkType = "in" | "out";
export type MarkSource = "station" | "employee" | "admin";
export type MarkFlag =
  | "late_sync"
  | "clock_skew"
  | "unverified_time"
  | "type_changed"
  | "pending_review";
export type ReviewCause =
  | "employee_not_active"
  | "invalid_pin"
  | "station_disabled"
  | "station_revoked"
  | "employee_mode_disabled"
  | "future_time"
  | "day_corrected"
  | "period_locked";
export type Mark = {
  id: string;
  orgId: string;
  employeeId: string;
  employeeName: string;
  employeeCode: string;
  /** The station's site, else the employee's. */
  siteId: string;
  type: MarkType;
  reportedType: MarkType;
  at: string;
  receivedAt: string;
  workDate: string;
  /** Time of the first mark of this mark's shift, or of its day without overnight shifts. */
  shiftStartedAt: string;
  source: MarkSource;
  deviceId: string | null;
  deviceName: string | null;
  /** Null for an administrator's mark and after the photo has been deleted. */
  photoRef: string | null;
  faceCount: number;
  offline: boolean;
  voided: boolean;
  /** Reason of the latest correction that added or voided this mark. */
  reason: string | null;
  /** Id of the station or user that sent the mark. */
  createdBy: string;
  /** E-mail of that correction's author. */
  correctedBy: string | null;
  correctedAt: string | null;
  flags: MarkFlag[];
  /** The mark is in the review list. */
  needsReview: boolean;
  reviewCause?: ReviewCause;
  /** With `clock_skew`, the phone's clock minus the server's. */
  clockSkewSeconds: number | null;
};
export type CorrectionResult = {
  mark: Mark;
};
export type CorrectionAction = "add" | "void" | "change_time";
export type CorrectionRequest = {
  action: CorrectionAction;
  employeeId?: string;
  markId?: string;
  type?: MarkType;
  at?: string;
  /** Required except in a preview. */
  reason?: string;
};
export type CorrectionKind = "add" | "void" | "change_time" | "accept";
export type Correction = {
  id: string;
  action: CorrectionKind;
  mark: Mark;
  /** For `change_time`, the time of the replaced mark. */
  previousAt: string | null;
  /** Null only for `accept`. */
  reason: string | null;
  /** The administrator's e-mail. */
  author: string;
  createdAt: string;
};
export type CorrectionPage = {
  items: Correction[];
  nextCursor: string | null;
};
export type DayFlag =
  "ambiguous_pairs" | "long_interval" | "missing_in" | "missing_out";
export type WorkInterval = {
  in: string | null;
  out: string | null;
};
export type PreviewDay = {
  workDate: string;
  previousWorkedHours: number;
  workedHours: number;
  flags: DayFlag[];
  stillIn: boolean;
  intervals: WorkInterval[];
  marks: Mark[];
};
export type CorrectionPreview = {
  /** The added or voided mark among `days`. */
  markId: string;
  days: PreviewDay[];
};
export type HoursChange = {
  employeeId: string;
  employeeName: string;
  workDate: string;
  previousWorkedHours: number;
  workedHours: number;
};
export type VoidsPreview = {
  days: HoursChange[];
};
export type VoidsPreviewRequest = {
  markIds: string[];
};
export type PairingCode = {
  id: string;
  code: string;
  expiresAt: string;
  /** For a countdown that does not depend on the phone's clock. */
  expiresInSeconds: number;
};
export type CreatePairingCodeRequest = {
  siteId: string;
  name: string;
};
export type DeviceStatus = "pairing" | "active" | "disabled" | "revoked";
export type Device = {
  id: string;
  orgId: string;
  siteId: string;
  siteName: string;
  name: string;
  deviceUid: string;
  model: string;
  status: DeviceStatus;
  pairingCodeId: string;
  createdAt: string;
  lastSeenAt: string | null;
  queuedMarkCount: number;
  setAsideMarkCount: number;
  /** The phone's clock minus the server's at the last heartbeat. */
  clockSkewSeconds: number | null;
  batteryPercent: number | null;
  appVersion: string | null;
  lastLockoutAt: string | null;
};
export type Pairing = {
  deviceToken: string;
  /** 32 bytes as lower-case hex. Absent from a 202 answer. */
  pinKey?: string;
  device: Device;
};
export type PairDeviceRequest = {
  code: string;
  deviceUid: string;
  model: string;
};
export type CompletedPairing = {
  /** 32 bytes as lower-case hex. */
  pinKey: string;
  device: Device;
};
export type DeviceList = {
  items: Device[];
  nextCursor: string | null;
};
export type SetAsideMark = {
  employeeName: string;
  at: string;
  errorCode: string;
};
export type Lockout = {
  id: string;
  /** Null for a code that no employee has. */
  employeeId: string | null;
  employeeName: string | null;
  lockedAt: string;
};
export type DeviceDetail = {
  device: Device;
  setAsideMarks: SetAsideMark[];
  /** The 20 latest lockouts of the last 7 days, newest first. */
  lockouts: Lockout[];
};
export type UpdateDeviceRequest = {
  name?: string;
  status?: DeviceStatus;
};
export type LastMark = {
  id: string;
  at: string;
  type: MarkType;
  workDate: string;
  shiftStartedAt: string;
};
export type RosterEmployee = {
  id: string;
  code: string;
  name: string;
  status: EmployeeStatus;
  pinHash: string;
  /** The latest non-voided mark. */
  lastMark: LastMark | null;
};
export type Roster = {
  org: OrgSettings;
  device: Device;
  items: RosterEmployee[];
  nextCursor: string;
  hasMore: boolean;
};
export type Heartbeat = {
  status: DeviceStatus;
  serverTime: string;
  device: Device;
};
export type HeartbeatRequest = {
  queuedMarkCount: number;
  setAsideMarkCount?: number;
  /** The latest set-aside marks. */
  setAsideMarks?: SetAsideMark[];
  /** The phone's clock at sending. */
  sentAt?: string;
  batteryPercent?: number;
  appVersion?: string;
};
export type VerifyAdminRequest = {
  password: string;
};
export type ChangePinAtStationRequest = {
  employeeId: string;
  pinProof: string;
  newPin: string;
};
export type ReportLockoutRequest = {
  /** Generated by the station. */
  id: string;
  /** Omitted for a code that no employee has. */
  employeeId?: string;
  lockedAt: string;
};
export type EmployeeList = {
  items: Employee[];
  nextCursor: string | null;
};
export type CreatedEmployee = {
  employee: Employee;
  temporaryPin?: string;
};
export type CreateEmployeeRequest = {
  /** 1–20 letters and digits. */
  code: string;
  /** 1–100 characters. */
  name: string;
  siteId: string;
  /** An e-mail address; empty for none. */
  email?: string;
  pin?: string;
};
export type SettableEmployeeStatus = "active" | "inactive";
export type UpdateEmployeeRequest = {
  /** 1–20 letters and digits. */
  code?: string;
  /** 1–100 characters. */
  name?: string;
  siteId?: string;
  /** An e-mail address. Null or an empty string removes it. */
  email?: string | null;
  status?: SettableEmployeeStatus;
};
export type ResetPin = {
  temporaryPin: string;
};
export type EnrollmentUpload = {
  /** 1–100 characters. */
  name: string;
  /** 1–20 letters and digits. */
  code: string;
  siteId: string;
  pin: string;
  /** JPEG, at most 1 MB and 2,000 px a side. */
  photo: Blob;
};
export type EnrollmentMatchField = "email" | "code";
export type EnrollmentMatch = {
  field: EnrollmentMatchField;
  employee: Employee;
  /** The PIN entered equals the employee's current PIN. */
  isSamePin: boolean;
};
export type Enrollment = {
  id: string;
  status: ApprovalStatus;
  name: string;
  code: string;
  siteId: string;
  /** The account's address. It has not been verified. */
  email: string;
  photoRef: string;
  createdAt: string;
  match?: EnrollmentMatch;
};
export type EnrollmentList = {
  items: Enrollment[];
  nextCursor: string | null;
};
export type ChangeOwnPinRequest = {
  currentPin: string;
  newPin: string;
};
export type ImportErrorCode =
  | "extra_cells"
  | "invalid_code"
  | "duplicate_code"
  | "code_taken"
  | "empty_name"
  | "invalid_name"
  | "invalid_email"
  | "missing_site"
  | "unknown_site";
export type ImportRow = {
  /** The row number that a spreadsheet shows. */
  row: number;
  code: string;
  name: string;
  email: string;
  site: string;
  /** Why the row is rejected; absent on a valid row. */
  error?: string;
  errorCode?: ImportErrorCode;
  /** With `duplicate_code`; the earlier row that has the code. */
  duplicateOfRow?: number;
  temporaryPin?: string;
};
export type ImportResult = {
  /** Absent from a preview. */
  batchId?: string;
  accepted: number;
  rejected: number;
  rows: ImportRow[];
};
export type ImportBatchError = {
  row: number;
  message: string;
};
export type ImportBatch = {
  id: string;
  rows: number;
  accepted: number;
  rejected: number;
  errors: ImportBatchError[];
  createdAt: string;
};
export type ImportBatchList = {
  items: ImportBatch[];
  nextCursor: string | null;
};
export type ReissuedPins = {
  rows: ImportRow[];
};
export type ApiKey = {
  id: string;
  /** The first characters of the key. */
  prefix: string;
  label: string;
  createdAt: string;
  lastUsedAt: string | null;
  revokedAt: string | null;
};
export type ApiKeyList = {
  items: ApiKey[];
  nextCursor: string | null;
};
export type CreatedApiKey = {
  id: string;
  prefix: string;
  label: string;
  key: string;
};
export type CreateApiKeyRequest = {
  label: string;
};
export type MarkPage = {
  items: Mark[];
  nextCursor: string | null;
};
export type SiteList = {
  items: Site[];
  nextCursor: string | null;
};
export type ReportRow = {
  workDate: string;
  employeeId: string;
  code: string;
  name: string;
  siteId: string;
  firstIn: string | null;
  lastOut: string | null;
  workedHours: number;
  workedSeconds: number;
  /** Present only when the day holds a late arrival for a shift. */
  minutesLate?: number;
  flags: DayFlag[];
  /** The last interval is an open IN of the current workday, so its `missing_out` is no fault. */
  stillIn: boolean;
  intervals: WorkInterval[];
};
export type ReportPage = {
  items: ReportRow[];
  nextCursor: string | null;
};
export type MarkChanges = {
  items: Mark[];
  /** Never null, so that a client can always resume. */
  nextCursor: string;
  /** False once the client has every change committed before the request. */
  hasMore: boolean;
};
export type LiveCounts = {
  in: number;
  out: number;
  absent: number;
};
export type LiveStatus = "in" | "out" | "absent";
export type ShiftDay = {
  date: string;
  name: string;
  isDayOff: boolean;
  startsAt: string;
  /** The first instant past the grace minutes. */
  lateFrom: string;
  endsAt: string;
  arrivedAt: string | null;
  /** Counted from the start; 0 within the grace minutes or without an arrival. */
  minutesLate: number;
};
export type LiveEntry = {
  employeeId: string;
  code: string;
  name: string;
  siteId: string;
  photoRef: string | null;
  status: LiveStatus;
  /** Null when absent. */
  lastMarkAt: string | null;
  shift?: ShiftDay;
};
export type Live = {
  /** Today in the organisation's time zone. */
  date: string;
  counts: LiveCounts;
  items: LiveEntry[];
};
export type OwnStatus = {
  status: LiveStatus;
  lastMark?: LastMark;
};
export type MarkRequest = {
  id: string;
  employeeId: string;
  employeeName: string;
  employeeCode: string;
  type: MarkType;
  at: string;
  workDate: string;
  reason: string;
  status: ApprovalStatus;
  rejectionReason: string | null;
  createdAt: string;
};
export type NewMarkRequest = {
  type: MarkType;
  at: string;
  reason: string;
};
export type MarkRequestList = {
  items: MarkRequest[];
  nextCursor: string | null;
};
export type MarkRequestRejection = {
  /** Shown to the employee. */
  reason: string;
};
export type MarkUpload = {
  /** Generated by the phone. */
  id: string;
  /** Required from a station. An employee's id comes from their token. */
  employeeId?: string;
  type: MarkType;
  /** The phone's clock at marking. */
  at: string;
  /** The phone's clock at sending. */
  sentAt: string;
  /** Must be 1. */
  faceCount: number;
  offline: boolean;
  /** The person switched the type. Honoured while overnight shifts are on. */
  typeOverridden?: boolean;
  /** Required from a station; 64 lower-case hex digits. */
  pinProof?: string;
  /** The station that took the mark, if the phone has been paired again since. */
  deviceId?: string;
  /** JPEG, at most 1 MB and 2,000 px a side. */
  photo: Blob;
};
export type MarkOrder = "asc" | "desc";
export type PhotoSize = "full" | "thumbnail";
export type Org = {
  id: string;
  name: string;
  timeZone: TimeZone;
  employeeModeAllowed: boolean;
  overnightEnabled: boolean;
  photoRetentionDays: PhotoRetentionDays;
  weekStartDay: Weekday;
  overtimeThresholdHours: OvertimeThreshold;
  joinCode: string;
  /** When the organisation will be erased; null unless its deletion was requested. */
  deletionDueAt: string | null;
  createdAt: string;
};
export type UpdateOrgRequest = {
  name?: string;
  timeZone?: TimeZone;
  employeeModeAllowed?: boolean;
  overnightEnabled?: boolean;
  photoRetentionDays?: PhotoRetentionDays;
  weekStartDay?: Weekday;
  overtimeThresholdHours?: OvertimeThreshold;
};
export type SiteRequest = {
  name: string;
};
export type PayPeriodRow = {
  employeeId: string;
  code: string;
  name: string;
  /** The work dates with hours above zero. */
  dayCount: number;
  regularHours: number;
  overtimeHours: number;
  totalHours: number;
  /** The work dates with a missing IN or OUT. Being still in is not counted. */
  incompleteDayCount: number;
};
export type PayPeriodPage = {
  items: PayPeriodRow[];
  nextCursor: string | null;
  /** Every date of the range is locked. */
  locked: boolean;
};
export type PeriodLock = {
  id: string;
  from: string;
  to: string;
  lockedAt: string;
  lockedByEmail: string;
  /** Null while the lock is in force. */
  unlockedAt: string | null;
  unlockedByEmail: string | null;
  unlockReason: string | null;
};
export type PayPeriodTotals = {
  employeeCount: number;
  regularHours: number;
  overtimeHours: number;
  totalHours: number;
  incompleteDayCount: number;
  /** Every date of the range is locked. */
  locked: boolean;
  /** The locks in force on any date of the range, oldest date first. */
  locks: PeriodLock[];
};
export type PeriodLockList = {
  items: PeriodLock[];
  nextCursor: string | null;
};
export type LockPeriodRequest = {
  from: string;
  to: string;
};
export type UnlockPeriodRequest = {
  reason: string;
};
export type DeleteAccountRequest = {
  currentPassword: string;
};
export type ScheduleOrgDeletionRequest = {
  orgName: string;
};
export type DailyTotal = {
  workDate: string;
  workedHours: number;
  employeeCount: number;
};
export type ReportTotals = {
  /** The sum of the rounded days. */
  workedHours: number;
  rowCount: number;
  /** Employees who are still in are not counted. */
  missingOutCount: number;
  /** Every date of the range, oldest first. */
  days: DailyTotal[];
};
export type UnsyncedStation = {
  id: string;
  name: string;
  /** As last reported. */
  queuedMarkCount: number;
  lastSeenAt: string | null;
};
export type ExportCheck = {
  missingOutCount: number;
  stillInCount: number;
  /** Review items other than missing outs. */
  openReviewCount: number;
  /** Stations that report unsent marks, or that went offline before the range ended. */
  stations: UnsyncedStation[];
};
export type ReviewKind =
  "flagged_mark" | "missing_out" | "missing_in" | "long_interval";
export type ReviewItem = {
  kind: ReviewKind;
  mark: Mark;
  enrolledPhotoRef: string | null;
  /** Hours of the mark's work date. */
  workedHours: number;
  intervals: WorkInterval[];
  suggestedCorrection?: CorrectionRequest;
};
export type ReviewPage = {
  items: ReviewItem[];
  nextCursor: string | null;
};
export type ReviewCount = {
  count: number;
};
export type SkippedReviewItem = {
  markId: string;
  /** An error code, such as `already_marked`. */
  code: string;
};
export type ReviewDecisionResult = {
  decidedCount: number;
  skipped: SkippedReviewItem[];
};
export type ReviewDecision = "accept" | "void";
export type ReviewItemKey = {
  kind: ReviewKind;
  markId: string;
};
export type ReviewDecisionRequest = {
  decision: ReviewDecision;
  items: ReviewItemKey[];
  /** Required for `void`. */
  reason?: string;
};
export type RollCallEntry = {
  employeeId: string;
  code: string;
  name: string;
  /** The site of the mark: the station's, else the employee's. */
  siteId: string;
  clockedInAt: string;
};
export type RollCall = {
  items: RollCallEntry[];
};
export type TimeOfDay = string;
export type Shift = {
  id: string;
  name: string;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  weekdays: Weekday[];
  graceMinutes: number;
  /** The active employees who are on the shift today or later. */
  employeeCount: number;
};
export type ShiftList = {
  items: Shift[];
};
export type ShiftRequest = {
  name: string;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  /** The days on which the shift starts. */
  weekdays: Weekday[];
  graceMinutes: number;
};
export type ShiftAssignment = {
  employeeId: string;
  shiftId: string;
  from: string;
  /** The last date, or null without an end. */
  to: string | null;
};
export type ShiftAssignmentList = {
  items: ShiftAssignment[];
  nextCursor: string | null;
};
export type AssignShiftRequest = {
  /** Omit it to leave the employees without a shift. */
  shiftId?: string;
  employeeIds: string[];
  from: string;
};
export type ShiftDayList = {
  items: ShiftDay[];
};
export type Health = {
  status: string;
};
export type MarkEvent = {
  /** The site of the mark. */
  siteId: string;
  id: string;
  employeeId: string;
  type: MarkType;
  at: string;
  workDate: string;
  voided: boolean;
  needsReview: boolean;
  status: LiveStatus;
  lastMarkAt: string | null;
  lastMark?: LastMark;
};
export type EmployeeEvent = {
  /** The employee who was added or changed. Absent when there may be several, as after an import. */
  employeeId?: string;
};
export type WebhookEvent =
  | "mark.created"
  | "mark.updated"
  | "mark.voided"
  | "employee.created"
  | "employee.updated"
  | "station.status_changed"
  | "station.offline"
  | "station.online";
export type Webhook = {
  id: string;
  url: string;
  events: WebhookEvent[];
  /** A paused webhook records no events. */
  isEnabled: boolean;
  /** True when the latest attempt failed. */
  isFailing: boolean;
  createdAt: string;
};
export type WebhookList = {
  items: Webhook[];
  nextCursor: string | null;
};
export type WebhookWithSecret = {
  webhook: Webhook;
  secret: string;
};
export type CreateWebhookRequest = {
  url: string;
  events: WebhookEvent[];
};
export type UpdateWebhookRequest = {
  url?: string;
  events?: WebhookEvent[];
  isEnabled?: boolean;
};
export type WebhookDeliveryStatus = "pending" | "delivered" | "failed";
export type WebhookFailure =
  | "error_status"
  | "redirect"
  | "timeout"
  | "address_not_allowed"
  | "host_not_found"
  | "certificate_invalid"
  | "connection_failed";
export type WebhookDelivery = {
  /** The value of the `webhook-id` header. */
  id: string;
  /** A `WebhookEvent`, or `webhook.test`. */
  event: string;
  status: WebhookDeliveryStatus;
  attemptCount: number;
  createdAt: string;
  lastAttemptAt?: string;
  /** Present while a retry is scheduled. */
  nextAttemptAt?: string;
  /** The HTTP status of the latest attempt. */
  responseStatus?: number;
  failure?: WebhookFailure;
};
export type WebhookDeliveryList = {
  items: WebhookDelivery[];
  nextCursor: string | null;
};
export const {
  useGetMailStatusQuery,
  useLazyGetMailStatusQuery,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetEmployeeAccountQuery,
  useLazyGetEmployeeAccountQuery,
  useResetEmployeePasswordMutation,
  useInviteEmployeeMutation,
  useListAlertsQuery,
  useLazyListAlertsQuery,
  useGetAlertSummaryQuery,
  useLazyGetAlertSummaryQuery,
  useReadAlertsMutation,
  useGetAlertSettingsQuery,
  useLazyGetAlertSettingsQuery,
  useReplaceAlertSettingsMutation,
  useRegisterOrgMutation,
  useJoinOrgMutation,
  useLoginMutation,
  useRefreshSessionMutation,
  useLogoutMutation,
  useChangePasswordMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useListAdminsQuery,
  useLazyListAdminsQuery,
  useCreateAdminMutation,
  useRemoveAdminMutation,
  useCreateCorrectionMutation,
  useListCorrectionsQuery,
  useLazyListCorrectionsQuery,
  usePreviewCorrectionMutation,
  usePreviewVoidsMutation,
  useCreatePairingCodeMutation,
  useCancelPairingCodeMutation,
  usePairDeviceMutation,
  useCompletePairingMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useGetDeviceQuery,
  useLazyGetDeviceQuery,
  useUpdateDeviceMutation,
  useGetRosterQuery,
  useLazyGetRosterQuery,
  useSendHeartbeatMutation,
  useVerifyAdminMutation,
  useChangePinAtStationMutation,
  useReportLockoutMutation,
  useListEmployeesQuery,
  useLazyListEmployeesQuery,
  useCreateEmployeeMutation,
  useGetEmployeeQuery,
  useLazyGetEmployeeQuery,
  useUpdateEmployeeMutation,
  useResetEmployeePinMutation,
  useCreateEnrollmentMutation,
  useListEnrollmentsQuery,
  useLazyListEnrollmentsQuery,
  useApproveEnrollmentMutation,
  useRejectEnrollmentMutation,
  useChangeOwnPinMutation,
  useUnlinkEmployeeAccountMutation,
  usePreviewImportMutation,
  useCommitImportMutation,
  useListImportBatchesQuery,
  useLazyListImportBatchesQuery,
  useReissueImportPinsMutation,
  useListApiKeysQuery,
  useLazyListApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
  useListIntegrationMarksQuery,
  useLazyListIntegrationMarksQuery,
  useListIntegrationEmployeesQuery,
  useLazyListIntegrationEmployeesQuery,
  useListIntegrationSitesQuery,
  useLazyListIntegrationSitesQuery,
  useListIntegrationTimesheetsQuery,
  useLazyListIntegrationTimesheetsQuery,
  useListIntegrationChangesQuery,
  useLazyListIntegrationChangesQuery,
  useGetLiveQuery,
  useLazyGetLiveQuery,
  useGetOwnStatusQuery,
  useLazyGetOwnStatusQuery,
  useCreateMarkRequestMutation,
  useListMarkRequestsQuery,
  useLazyListMarkRequestsQuery,
  useApproveMarkRequestMutation,
  useRejectMarkRequestMutation,
  useCreateMarkMutation,
  useListMarksQuery,
  useLazyListMarksQuery,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useGetOrgQuery,
  useLazyGetOrgQuery,
  useUpdateOrgMutation,
  useReplaceJoinCodeMutation,
  useListSitesQuery,
  useLazyListSitesQuery,
  useCreateSiteMutation,
  useRenameSiteMutation,
  useListPayPeriodRowsQuery,
  useLazyListPayPeriodRowsQuery,
  useGetPayPeriodTotalsQuery,
  useLazyGetPayPeriodTotalsQuery,
  useExportPayPeriodQuery,
  useLazyExportPayPeriodQuery,
  useListIntegrationPayPeriodRowsQuery,
  useLazyListIntegrationPayPeriodRowsQuery,
  useListPeriodLocksQuery,
  useLazyListPeriodLocksQuery,
  useLockPeriodMutation,
  useUnlockPeriodMutation,
  useDeleteAccountMutation,
  useScheduleOrgDeletionMutation,
  useCancelOrgDeletionMutation,
  useListReportRowsQuery,
  useLazyListReportRowsQuery,
  useGetReportTotalsQuery,
  useLazyGetReportTotalsQuery,
  useGetExportCheckQuery,
  useLazyGetExportCheckQuery,
  useExportReportQuery,
  useLazyExportReportQuery,
  useListReviewItemsQuery,
  useLazyListReviewItemsQuery,
  useGetReviewCountQuery,
  useLazyGetReviewCountQuery,
  useDecideReviewItemsMutation,
  useGetRollCallQuery,
  useLazyGetRollCallQuery,
  useListShiftsQuery,
  useLazyListShiftsQuery,
  useCreateShiftMutation,
  useUpdateShiftMutation,
  useRemoveShiftMutation,
  useListShiftAssignmentsQuery,
  useLazyListShiftAssignmentsQuery,
  useAssignShiftMutation,
  useListOwnShiftDaysQuery,
  useLazyListOwnShiftDaysQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useGetOpenApiDocumentQuery,
  useLazyGetOpenApiDocumentQuery,
  useOpenSocketQuery,
  useLazyOpenSocketQuery,
  useListWebhooksQuery,
  useLazyListWebhooksQuery,
  useCreateWebhookMutation,
  useUpdateWebhookMutation,
  useDeleteWebhookMutation,
  useReplaceWebhookSecretMutation,
  useSendWebhookTestMutation,
  useListWebhookDeliveriesQuery,
  useLazyListWebhookDeliveriesQuery,
} = injectedRtkApi;
