openapi: 3.0.3
info:
  title: Avens API
  version: 1.0.0
  description: |
    Two extensions configure the server's middleware per operation.

    `x-access` names who may call it: `public`, `session` (any valid session), `consented`
    (either role, after consent), `patient` or `midwife` (that role, after consent).

    `x-max-body-bytes` replaces the default request body limit of 65,536 bytes.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      x-access: public
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Problem' }

  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable
      x-access: public
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Problem' }

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit sign-in code
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerificationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/apple/nonce:
    post:
      operationId: createAppleNonce
      summary: Issue a single-use nonce for Apple sign-in
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppleNonce' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/apple:
    post:
      operationId: signInWithApple
      summary: Exchange an Apple identity token for a session
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignInInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revoke the current session
      x-access: session
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      x-access: session
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateMe
      summary: Save the profile and record consent
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMe
      summary: Request deletion of the account
      x-access: session
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }

  /subscription:
    get:
      operationId: getSubscription
      summary: Get the last verified subscription
      x-access: patient
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Problem' }

  /subscription/verify:
    post:
      operationId: verifySubscription
      summary: Verify a receipt with its store
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Problem' }

  /questionnaires/{kind}:
    get:
      operationId: getQuestionnaire
      summary: Get the latest published version, or the one that versionId names
      x-access: patient
      parameters:
        - {
            name: kind,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/QuestionnaireKind' },
          }
        - { name: versionId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionnaireVersion' }
        default: { $ref: '#/components/responses/Problem' }

  /submissions:
    get:
      operationId: listSubmissions
      summary: List submissions, newest first
      x-access: patient
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/SubmissionStatus' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionList' }
        default: { $ref: '#/components/responses/Problem' }

  /submissions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveDraft
      summary: Merge answers into the one draft of the version's kind
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Submission' }
        default: { $ref: '#/components/responses/Problem' }

  /submissions/{id}/submit:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: submitAnswers
      summary: Score a complete set of answers
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmitInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Submission' }
        default: { $ref: '#/components/responses/Problem' }

  /advice:
    get:
      operationId: getAdvice
      summary: Get the advice for the latest result
      x-access: patient
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Advice' }
        default: { $ref: '#/components/responses/Problem' }

  /advice/opened:
    post:
      operationId: markAdviceOpened
      summary: Record that the advice was opened
      x-access: patient
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /cycle-days:
    get:
      operationId: listCycleDays
      summary: List the days changed after sinceVersion
      x-access: patient
      parameters:
        - $ref: '#/components/parameters/SinceVersion'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CycleDayList' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveCycleDays
      summary: Apply changes to days; the last write wins per field
      x-access: patient
      x-max-body-bytes: 8388608
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CycleDayChangeList' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeResultList' }
        default: { $ref: '#/components/responses/Problem' }

  /treatments:
    get:
      operationId: listTreatments
      summary: List the treatments changed after sinceVersion
      x-access: patient
      parameters:
        - $ref: '#/components/parameters/SinceVersion'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TreatmentList' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveTreatments
      summary: Apply changes to treatments; the last write wins per field
      x-access: patient
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TreatmentChangeList' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeResultList' }
        default: { $ref: '#/components/responses/Problem' }

  /treatment-logs:
    get:
      operationId: listTreatmentLogs
      summary: List the doses changed after sinceVersion
      x-access: patient
      parameters:
        - $ref: '#/components/parameters/SinceVersion'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TreatmentLogList' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveTreatmentLogs
      summary: Apply changes to doses; the last write wins
      x-access: patient
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TreatmentLogChangeList' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeResultList' }
        default: { $ref: '#/components/responses/Problem' }

  /centres:
    get:
      operationId: listCentres
      summary: List the centres
      x-access: consented
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CentreList' }
        default: { $ref: '#/components/responses/Problem' }

  /slots:
    get:
      operationId: listSlots
      summary: List future open slots for a patient, or her own slots for a midwife
      x-access: consented
      parameters:
        - { name: mode, in: query, schema: { $ref: '#/components/schemas/ConsultationMode' } }
        - { name: centreId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/Timestamp' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Timestamp' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSlots
      summary: Publish slots, all or none
      x-access: midwife
      x-max-body-bytes: 131072
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlotInputList' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        default: { $ref: '#/components/responses/Problem' }

  /slots/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteSlot
      summary: Delete an open slot
      x-access: midwife
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }

  /appointments:
    get:
      operationId: listAppointments
      summary: List the caller's appointments by start time
      x-access: consented
      parameters:
        - name: from
          in: query
          description: Omits earlier appointments, except those that still need an outcome or a note.
          schema: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppointmentList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: bookAppointment
      summary: Hold a slot, then book it
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Problem' }

  /appointments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAppointment
      summary: Get an appointment of the caller
      x-access: consented
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Problem' }

  /appointments/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: cancelAppointment
      summary: Cancel an appointment
      x-access: consented
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Problem' }

  /appointments/{id}/reschedule:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rescheduleAppointment
      summary: Move an appointment to another slot atomically
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RescheduleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Problem' }

  /appointments/{id}/outcome:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveAppointmentOutcome
      summary: Mark an appointment completed or no-show
      x-access: midwife
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OutcomeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Problem' }

  /appointments/{id}/note:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveConsultationNote
      summary: Save the note, referral and follow-up plan
      x-access: midwife
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConsultationNoteInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Problem' }

  /appointments/{id}/call:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: joinCall
      summary: Issue the call channel inside the join window
      x-access: consented
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallAccess' }
        default: { $ref: '#/components/responses/Problem' }

  /events:
    get:
      operationId: openEventSocket
      summary: Open the WebSocket that sends ServerEvent and receives ClientMessage
      x-access: consented
      responses:
        '101':
          description: The client offers the subprotocols `avens` and `bearer.<token>`; the server selects `avens`.
        default: { $ref: '#/components/responses/Problem' }

  /exams:
    get:
      operationId: listExams
      summary: List planned exams, then the others, each by latest date
      x-access: patient
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExamList' }
        default: { $ref: '#/components/responses/Problem' }

  /exams/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveExam
      summary: Create or replace an exam
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExamInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Exam' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteExam
      summary: Delete an exam with its attachment
      x-access: patient
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }

  /exams/{id}/attachment:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getExamAttachment
      summary: Download the report, as its owner or her midwife
      x-access: consented
      responses:
        '200':
          description: The file; Exam.attachment gives its name and media type.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveExamAttachment
      summary: Attach a PDF, JPEG or PNG report of at most 10 MiB
      x-access: patient
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Exam' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteExamAttachment
      summary: Remove the report
      x-access: patient
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }

  /patients:
    get:
      operationId: listPatients
      summary: List the patients whose summary the caller may read
      x-access: midwife
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PatientList' }
        default: { $ref: '#/components/responses/Problem' }

  /patients/{id}/summary:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getPatientSummary
      summary: Read a patient's record and log the access
      x-access: midwife
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PatientSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /record-accesses:
    get:
      operationId: listRecordAccesses
      summary: List who read the caller's record, newest first
      x-access: patient
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordAccessList' }
        default: { $ref: '#/components/responses/Problem' }

  /export-data:
    get:
      operationId: exportData
      summary: Export everything stored about the caller
      x-access: session
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Problem' }

  /quizzes:
    get:
      operationId: listQuizzes
      summary: List the published quizzes with the caller's progress
      x-access: patient
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizList' }
        default: { $ref: '#/components/responses/Problem' }

  /quizzes/{id}/attempts:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createQuizAttempt
      summary: Grade an attempt
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizAttemptInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizAttempt' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    SinceVersion:
      { name: sinceVersion, in: query, schema: { $ref: '#/components/schemas/SyncVersion' } }

  responses:
    Problem:
      description: An error with a stable code.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    # Common
    Uuid: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    CalendarDate:
      type: string
      format: date
      x-go-type: pgtype.Date
      x-go-type-import: { path: github.com/jackc/pgx/v5/pgtype }
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          invalid_value,
          invalid_email,
          invalid_code,
          code_expired,
          invalid_identity_token,
          invalid_birth_year,
          invalid_answers,
          invalid_receipt,
          future_date,
          slot_in_past,
          unsupported_file_type,
          invalid_session,
          subscription_required,
          consent_required,
          role_required,
          score_required,
          not_found,
          id_conflict,
          purchase_in_use,
          purchase_pending,
          slot_taken,
          slot_overlap,
          slot_not_open,
          appointment_limit_reached,
          appointment_overlap,
          appointment_not_booked,
          appointment_not_started,
          cancel_deadline_passed,
          invalid_status_change,
          call_not_open,
          body_too_large,
          rate_limited,
          internal_error,
          service_unavailable,
          mail_unavailable,
          store_unavailable,
          content_unavailable,
        ]
    Problem:
      type: object
      required: [status, title, code]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }

    # Accounts
    SignInCodeInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
    CodeVerificationInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    AppleNonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    AppleSignInInput:
      type: object
      additionalProperties: false
      required: [identityToken, authorizationCode, nonce]
      properties:
        identityToken: { type: string, minLength: 1, maxLength: 8192 }
        authorizationCode: { type: string, minLength: 1, maxLength: 1024 }
        nonce: { type: string, minLength: 1, maxLength: 128 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Role:
      type: string
      enum: [patient, midwife]
    User:
      type: object
      description: The profile fields are absent until consentAt is set.
      required: [id, role, quizPoints, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        role: { $ref: '#/components/schemas/Role' }
        email: { type: string }
        displayName: { type: string }
        birthYear: { type: integer }
        country: { type: string }
        consentAt: { $ref: '#/components/schemas/Timestamp' }
        adviceOpenedAt: { $ref: '#/components/schemas/Timestamp' }
        quizPoints: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ProfileInput:
      type: object
      additionalProperties: false
      required: [birthYear, hasConsented]
      properties:
        displayName: { type: string, maxLength: 60 }
        birthYear: { type: integer, minimum: 1900, maximum: 9999 }
        country: { type: string, pattern: '^[A-Za-z]{2}$' }
        hasConsented: { type: boolean }

    # Subscription
    StorePlatform:
      type: string
      enum: [android, ios]
    SubscriptionStatus:
      type: string
      enum: [none, active, grace, expired]
    ReceiptInput:
      type: object
      additionalProperties: false
      required: [platform, receipt]
      properties:
        platform: { $ref: '#/components/schemas/StorePlatform' }
        receipt: { type: string, minLength: 1, maxLength: 16384 }
    Subscription:
      type: object
      description: >-
        entitledUntil is when access ended, or when it ends unless the store is reached again.
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/SubscriptionStatus' }
        productId: { type: string }
        platform: { $ref: '#/components/schemas/StorePlatform' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        lastVerifiedAt: { $ref: '#/components/schemas/Timestamp' }
        entitledUntil: { $ref: '#/components/schemas/Timestamp' }

    # Screening
    QuestionnaireKind:
      type: string
      enum: [wellness, risk]
    Band:
      type: string
      enum: [low, moderate, high]
    SubmissionStatus:
      type: string
      enum: [draft, submitted]
    AnswerFlag:
      type: string
      description: One of the six NICE presentations, or a sign that needs a prompt appointment.
      enum: [presentation, warning]
    BandCuts:
      type: object
      required: [low, high]
      properties:
        low: { type: integer }
        high: { type: integer }
    QuestionOption:
      type: object
      required: [id, label]
      properties:
        id: { type: string }
        label: { type: string }
    Question:
      type: object
      required: [id, section, text, options]
      properties:
        id: { type: string }
        section: { type: string }
        text: { type: string }
        hint: { type: string }
        options: { type: array, items: { $ref: '#/components/schemas/QuestionOption' } }
    QuestionnaireVersion:
      type: object
      required: [id, kind, version, questions]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/QuestionnaireKind' }
        version: { type: integer }
        questions: { type: array, items: { $ref: '#/components/schemas/Question' } }
    Answers:
      type: object
      description: Option ids by question id.
      maxProperties: 100
      additionalProperties: { type: string, maxLength: 64 }
    DraftInput:
      type: object
      additionalProperties: false
      required: [versionId, answers, updatedAt]
      properties:
        versionId: { $ref: '#/components/schemas/Uuid' }
        answers: { $ref: '#/components/schemas/Answers' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    SubmitInput:
      type: object
      additionalProperties: false
      required: [versionId, answers]
      properties:
        versionId: { $ref: '#/components/schemas/Uuid' }
        answers: { $ref: '#/components/schemas/Answers' }
    SectionScore:
      type: object
      required: [section, points, maxPoints]
      properties:
        section: { type: string }
        points: { type: integer }
        maxPoints: { type: integer }
    AnswerDetail:
      type: object
      description: An answer in words. topic is a short name for the question.
      required: [questionId, section, topic, question, answer]
      properties:
        questionId: { type: string }
        section: { type: string }
        topic: { type: string }
        question: { type: string }
        answer: { type: string }
        flag: { $ref: '#/components/schemas/AnswerFlag' }
    Submission:
      type: object
      description: The fields from rawScore on are present exactly when status is submitted.
      required: [id, versionId, kind, version, status, answers]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        versionId: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/QuestionnaireKind' }
        version: { type: integer }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        answers: { $ref: '#/components/schemas/Answers' }
        rawScore: { type: integer }
        score: { type: integer }
        band: { $ref: '#/components/schemas/Band' }
        bandCuts: { $ref: '#/components/schemas/BandCuts' }
        sections: { type: array, items: { $ref: '#/components/schemas/SectionScore' } }
        answerDetails: { type: array, items: { $ref: '#/components/schemas/AnswerDetail' } }
        shouldSeeProfessional: { type: boolean }
        submittedAt: { $ref: '#/components/schemas/Timestamp' }
    SubmissionList:
      type: object
      required: [submissions]
      properties:
        submissions: { type: array, items: { $ref: '#/components/schemas/Submission' } }
    AdviceItem:
      type: object
      description: >-
        triggerTopics names the answers that selected the item; it is empty when the band alone
        did.
      required: [id, title, body, learnMoreUrl, reviewedAt, triggerTopics]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        body: { type: string }
        learnMoreUrl: { type: string }
        reviewedAt: { $ref: '#/components/schemas/CalendarDate' }
        triggerTopics: { type: array, items: { type: string } }
    Advice:
      type: object
      description: kind and band describe the result it follows; they are absent without one.
      required: [items]
      properties:
        kind: { $ref: '#/components/schemas/QuestionnaireKind' }
        band: { $ref: '#/components/schemas/Band' }
        items: { type: array, items: { $ref: '#/components/schemas/AdviceItem' } }

    # Tracking. An absent field was never logged; null means that it was cleared.
    SyncVersion: { type: integer, format: int64, minimum: 0 }
    Flow:
      type: string
      enum: [none, light, medium, heavy]
    Symptom:
      type: string
      enum:
        [
          cramps,
          fatigue,
          bloating,
          nausea,
          spotting,
          headache,
          painful_bowel_movements,
          diarrhoea,
          constipation,
          blood_in_stool,
          painful_urination,
          frequent_urination,
          blood_in_urine,
          pain_during_sex,
          low_mood,
          anxiety,
          poor_sleep,
          tender_breasts,
          dizziness,
        ]
    PainLocation:
      type: string
      enum: [pelvis, lower_back, abdomen, left_side, right_side, legs, rectum, chest_or_shoulder]
    ActivityImpact:
      type: string
      enum: [none, limited, missed]
    PainLevel: { type: integer, minimum: 0, maximum: 10 }
    DayNote: { type: string, maxLength: 2000 }
    CycleDay:
      type: object
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        flow: { nullable: true, allOf: [{ $ref: '#/components/schemas/Flow' }] }
        pain: { nullable: true, allOf: [{ $ref: '#/components/schemas/PainLevel' }] }
        symptoms:
          {
            type: array,
            maxItems: 32,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Symptom' },
          }
        painLocations:
          {
            type: array,
            maxItems: 16,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/PainLocation' },
          }
        activityImpact: { nullable: true, allOf: [{ $ref: '#/components/schemas/ActivityImpact' }] }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/DayNote' }] }
    CycleDayChange:
      type: object
      additionalProperties: false
      required: [date, updatedAt]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        flow: { nullable: true, allOf: [{ $ref: '#/components/schemas/Flow' }] }
        pain: { nullable: true, allOf: [{ $ref: '#/components/schemas/PainLevel' }] }
        symptoms:
          {
            type: array,
            maxItems: 32,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Symptom' },
          }
        painLocations:
          {
            type: array,
            maxItems: 16,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/PainLocation' },
          }
        activityImpact: { nullable: true, allOf: [{ $ref: '#/components/schemas/ActivityImpact' }] }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/DayNote' }] }
    CycleDayList:
      type: object
      required: [cycleDays, syncVersion]
      properties:
        cycleDays: { type: array, items: { $ref: '#/components/schemas/CycleDay' } }
        syncVersion: { $ref: '#/components/schemas/SyncVersion' }
    CycleDayChangeList:
      type: object
      additionalProperties: false
      required: [changes]
      properties:
        changes:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/CycleDayChange' } }
    TreatmentSchedule:
      type: string
      enum: [daily, weekly, as_needed]
    TreatmentName: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
    Dose: { type: string, maxLength: 60 }
    ReminderTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    Weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
    Treatment:
      type: object
      required: [id, name, dose, schedule, active, startDate]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/TreatmentName' }
        dose: { $ref: '#/components/schemas/Dose' }
        schedule: { $ref: '#/components/schemas/TreatmentSchedule' }
        active: { type: boolean }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        endDate: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
        weekday: { nullable: true, allOf: [{ $ref: '#/components/schemas/Weekday' }] }
        reminderTime: { nullable: true, allOf: [{ $ref: '#/components/schemas/ReminderTime' }] }
        isDeleted:
          type: boolean
          description: Present once deleted. The name, dose and reminder are then erased, and no dose is taken.
    TreatmentChange:
      type: object
      description: The change that creates a treatment carries every required field of Treatment.
      additionalProperties: false
      required: [id, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        name: { $ref: '#/components/schemas/TreatmentName' }
        dose: { $ref: '#/components/schemas/Dose' }
        schedule: { $ref: '#/components/schemas/TreatmentSchedule' }
        active: { type: boolean }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        endDate: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
        weekday: { nullable: true, allOf: [{ $ref: '#/components/schemas/Weekday' }] }
        reminderTime: { nullable: true, allOf: [{ $ref: '#/components/schemas/ReminderTime' }] }
        isDeleted:
          type: boolean
          description: True deletes the treatment for good, whatever updatedAt is. False has no effect.
    TreatmentList:
      type: object
      required: [treatments, syncVersion]
      properties:
        treatments: { type: array, items: { $ref: '#/components/schemas/Treatment' } }
        syncVersion: { $ref: '#/components/schemas/SyncVersion' }
    TreatmentChangeList:
      type: object
      additionalProperties: false
      required: [changes]
      properties:
        changes:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/TreatmentChange' } }
    TreatmentLog:
      type: object
      description: dose is the treatment's dose when it was logged.
      required: [treatmentId, date, taken, dose]
      properties:
        treatmentId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        taken: { type: boolean }
        dose: { $ref: '#/components/schemas/Dose' }
    TreatmentLogChange:
      type: object
      additionalProperties: false
      required: [treatmentId, date, updatedAt, taken, dose]
      properties:
        treatmentId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        taken: { type: boolean }
        dose: { $ref: '#/components/schemas/Dose' }
    TreatmentLogList:
      type: object
      required: [treatmentLogs, syncVersion]
      properties:
        treatmentLogs: { type: array, items: { $ref: '#/components/schemas/TreatmentLog' } }
        syncVersion: { $ref: '#/components/schemas/SyncVersion' }
    TreatmentLogChangeList:
      type: object
      additionalProperties: false
      required: [changes]
      properties:
        changes:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/TreatmentLogChange' } }
    ChangeStatus:
      type: string
      enum: [accepted, rejected]
    ChangeResult:
      type: object
      description: A change that loses to a later write is accepted. code explains a rejection.
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/ChangeStatus' }
        code: { $ref: '#/components/schemas/ErrorCode' }
    ChangeResultList:
      type: object
      description: >-
        One result per change, in request order. A request in which every change needs a
        subscription gets 402 instead, and one in which every change contains a NUL character gets 422.
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ChangeResult' } }

    # Booking
    ConsultationMode:
      type: string
      enum: [video, centre]
    SlotStatus:
      type: string
      enum: [open, held, booked]
    AppointmentStatus:
      type: string
      enum: [booked, cancelled, completed, no_show]
    Centre:
      type: object
      description: timeZone is an IANA name.
      required: [id, name, address, city, timeZone, lat, lng]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        address: { type: string }
        city: { type: string }
        timeZone: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    CentreList:
      type: object
      required: [centres]
      properties:
        centres: { type: array, items: { $ref: '#/components/schemas/Centre' } }
    Slot:
      type: object
      required: [id, midwifeId, midwifeName, mode, startsAt, durationMin, status]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        midwifeId: { $ref: '#/components/schemas/Uuid' }
        midwifeName: { type: string }
        mode: { $ref: '#/components/schemas/ConsultationMode' }
        centreId: { $ref: '#/components/schemas/Uuid' }
        startsAt: { $ref: '#/components/schemas/Timestamp' }
        durationMin: { type: integer }
        status: { $ref: '#/components/schemas/SlotStatus' }
    SlotList:
      type: object
      required: [slots]
      properties:
        slots: { type: array, items: { $ref: '#/components/schemas/Slot' } }
    SlotInput:
      type: object
      additionalProperties: false
      required: [id, mode, startsAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        mode: { $ref: '#/components/schemas/ConsultationMode' }
        startsAt: { $ref: '#/components/schemas/Timestamp' }
        centreId: { $ref: '#/components/schemas/Uuid' }
    SlotInputList:
      type: object
      additionalProperties: false
      required: [slots]
      properties:
        slots:
          {
            type: array,
            minItems: 1,
            maxItems: 350,
            items: { $ref: '#/components/schemas/SlotInput' },
          }
    BookingInput:
      type: object
      additionalProperties: false
      required: [id, slotId, reason]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        slotId: { $ref: '#/components/schemas/Uuid' }
        reason: { type: string, maxLength: 300 }
    RescheduleInput:
      type: object
      additionalProperties: false
      required: [slotId]
      properties:
        slotId: { $ref: '#/components/schemas/Uuid' }
    OutcomeInput:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [completed, no_show] }
    Referral:
      type: object
      required: [id, appointmentId, specialty, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        appointmentId: { $ref: '#/components/schemas/Uuid' }
        specialty: { type: string }
        text: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ReferralInput:
      type: object
      description: plannedExamTypes is the follow-up plan, saved as planned exams.
      additionalProperties: false
      required: [specialty, text, plannedExamTypes]
      properties:
        specialty: { type: string, minLength: 1, maxLength: 100 }
        text: { type: string, maxLength: 2000 }
        plannedExamTypes:
          {
            type: array,
            maxItems: 3,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/ExamType' },
          }
    ConsultationNoteInput:
      type: object
      additionalProperties: false
      required: [note, needsNoImaging]
      properties:
        note: { type: string, minLength: 1, maxLength: 4000 }
        needsNoImaging: { type: boolean }
        referral: { $ref: '#/components/schemas/ReferralInput' }
    ResultSummary:
      type: object
      required: [kind, score, band, submittedAt]
      properties:
        kind: { $ref: '#/components/schemas/QuestionnaireKind' }
        score: { type: integer }
        band: { $ref: '#/components/schemas/Band' }
        submittedAt: { $ref: '#/components/schemas/Timestamp' }
    Patient:
      type: object
      description: >-
        birthYear and latestResult are present only while the midwife may read the summary.
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
        birthYear: { type: integer }
        latestResult: { $ref: '#/components/schemas/ResultSummary' }
    Appointment:
      type: object
      description: patient is sent to the midwife only.
      required:
        [
          id,
          patientId,
          midwifeId,
          midwifeName,
          mode,
          startsAt,
          durationMin,
          reason,
          status,
          cancelDeadline,
          joinOpensAt,
          joinClosesAt,
          needsNoImaging,
          plannedExamTypes,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        slotId: { $ref: '#/components/schemas/Uuid' }
        patientId: { $ref: '#/components/schemas/Uuid' }
        midwifeId: { $ref: '#/components/schemas/Uuid' }
        midwifeName: { type: string }
        patient: { $ref: '#/components/schemas/Patient' }
        mode: { $ref: '#/components/schemas/ConsultationMode' }
        centre: { $ref: '#/components/schemas/Centre' }
        startsAt: { $ref: '#/components/schemas/Timestamp' }
        durationMin: { type: integer }
        reason: { type: string }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        cancelledBy: { $ref: '#/components/schemas/Role' }
        cancelledAt: { $ref: '#/components/schemas/Timestamp' }
        cancelDeadline: { $ref: '#/components/schemas/Timestamp' }
        joinOpensAt: { $ref: '#/components/schemas/Timestamp' }
        joinClosesAt: { $ref: '#/components/schemas/Timestamp' }
        note: { type: string }
        needsNoImaging: { type: boolean }
        referral: { $ref: '#/components/schemas/Referral' }
        plannedExamTypes: { type: array, items: { $ref: '#/components/schemas/ExamType' } }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    AppointmentList:
      type: object
      required: [appointments]
      properties:
        appointments: { type: array, items: { $ref: '#/components/schemas/Appointment' } }

    # Calls and events
    IceServer:
      type: object
      required: [urls]
      properties:
        urls: { type: array, items: { type: string } }
        username: { type: string }
        credential: { type: string }
    CallAccess:
      type: object
      required: [callChannel, iceServers]
      properties:
        callChannel: { type: string }
        iceServers: { type: array, items: { $ref: '#/components/schemas/IceServer' } }
    ServerEventType:
      type: string
      enum:
        [
          slot_taken,
          slot_released,
          appointment_changed,
          call_window_opened,
          participant_joined,
          participant_left,
          call_signal,
          call_refused,
        ]
    ServerEvent:
      type: object
      description: >-
        Events carry ids only, except call_signal, which relays the other participant's payload.
        participant_joined and participant_left with appointmentId reach every socket of the other
        participant; a new socket receives participant_joined for anyone already waiting. Events with
        callChannel reach only the socket that sent join_call. There, participant_joined means that
        both are present and asks its recipient, always the patient, for a new offer.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ServerEventType' }
        slotId: { $ref: '#/components/schemas/Uuid' }
        appointmentId: { $ref: '#/components/schemas/Uuid' }
        callChannel: { type: string }
        payload: { type: string }
    ClientMessageType:
      type: string
      enum: [join_call, leave_call, call_signal]
    ClientMessage:
      type: object
      additionalProperties: false
      required: [type, callChannel]
      properties:
        type: { $ref: '#/components/schemas/ClientMessageType' }
        callChannel: { type: string, minLength: 1, maxLength: 128 }
        payload: { type: string, maxLength: 60000 }

    # Exams
    ExamType:
      type: string
      enum: [ultrasound, mri, other]
    ExamStatus:
      type: string
      enum: [planned, done, reviewed]
    Attachment:
      type: object
      required: [fileName, mediaType, sizeBytes]
      properties:
        fileName: { type: string }
        mediaType: { type: string, enum: [application/pdf, image/jpeg, image/png] }
        sizeBytes: { type: integer, maximum: 10485760 }
    ExamInput:
      type: object
      additionalProperties: false
      required: [type, status]
      properties:
        type: { $ref: '#/components/schemas/ExamType' }
        status: { $ref: '#/components/schemas/ExamStatus' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        place: { type: string, maxLength: 120 }
        resultNote: { type: string, maxLength: 2000 }
    Exam:
      type: object
      required: [id, type, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/ExamType' }
        status: { $ref: '#/components/schemas/ExamStatus' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        place: { type: string }
        resultNote: { type: string }
        referralId: { $ref: '#/components/schemas/Uuid' }
        referral: { $ref: '#/components/schemas/Referral' }
        attachment: { $ref: '#/components/schemas/Attachment' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ExamList:
      type: object
      required: [exams]
      properties:
        exams: { type: array, items: { $ref: '#/components/schemas/Exam' } }

    # Record
    PatientListItem:
      type: object
      required: [patient]
      properties:
        patient: { $ref: '#/components/schemas/Patient' }
        nextAppointmentAt: { $ref: '#/components/schemas/Timestamp' }
        lastAppointmentAt: { $ref: '#/components/schemas/Timestamp' }
    PatientList:
      type: object
      required: [patients]
      properties:
        patients: { type: array, items: { $ref: '#/components/schemas/PatientListItem' } }
    PatientSummary:
      type: object
      description: >-
        Excludes drafts, billing and day notes. appointments are those with the caller.
      required: [patient, submissions, cycleDays, treatments, treatmentLogs, exams, appointments]
      properties:
        patient: { $ref: '#/components/schemas/Patient' }
        submissions: { type: array, items: { $ref: '#/components/schemas/Submission' } }
        cycleDays: { type: array, items: { $ref: '#/components/schemas/CycleDay' } }
        treatments: { type: array, items: { $ref: '#/components/schemas/Treatment' } }
        treatmentLogs: { type: array, items: { $ref: '#/components/schemas/TreatmentLog' } }
        exams: { type: array, items: { $ref: '#/components/schemas/Exam' } }
        appointments: { type: array, items: { $ref: '#/components/schemas/Appointment' } }
    RecordAccess:
      type: object
      required: [id, midwifeName, resource, accessedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        midwifeName: { type: string }
        resource: { type: string, enum: [summary, attachment] }
        accessedAt: { $ref: '#/components/schemas/Timestamp' }
    RecordAccessList:
      type: object
      required: [accesses]
      properties:
        accesses: { type: array, items: { $ref: '#/components/schemas/RecordAccess' } }
    DataExport:
      type: object
      description: One member per kind of stored record.
      additionalProperties: true

    # Quizzes
    QuizTopic:
      type: string
      enum: [endometriosis, cycle, fertility, contraception]
    QuizQuestion:
      type: object
      required: [text, options, correctIndex, explanation]
      properties:
        text: { type: string }
        options: { type: array, items: { type: string } }
        correctIndex: { type: integer }
        explanation: { type: string }
    Quiz:
      type: object
      description: points is per correct answer. bestCorrect is absent before the first attempt.
      required: [id, topic, points, questions, reviewedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        topic: { $ref: '#/components/schemas/QuizTopic' }
        points: { type: integer }
        questions: { type: array, items: { $ref: '#/components/schemas/QuizQuestion' } }
        reviewedAt: { $ref: '#/components/schemas/CalendarDate' }
        bestCorrect: { type: integer }
    BadgeRule:
      type: object
      required: [metric, minimum]
      properties:
        metric: { type: string, enum: [attempt_count, topic_count, best_percent] }
        minimum: { type: integer }
    Badge:
      type: object
      required: [id, code, rule]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        code: { type: string }
        rule: { $ref: '#/components/schemas/BadgeRule' }
        earnedAt: { $ref: '#/components/schemas/Timestamp' }
    QuizList:
      type: object
      required: [quizzes, badges, quizPoints]
      properties:
        quizzes: { type: array, items: { $ref: '#/components/schemas/Quiz' } }
        badges: { type: array, items: { $ref: '#/components/schemas/Badge' } }
        quizPoints: { type: integer }
    QuizAttemptInput:
      type: object
      additionalProperties: false
      required: [id, answerIndexes]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        answerIndexes:
          { type: array, maxItems: 100, items: { type: integer, minimum: 0, maximum: 9 } }
    QuizAttempt:
      type: object
      required: [id, quizId, correct, total, pointsEarned, at, newBadges]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        quizId: { $ref: '#/components/schemas/Uuid' }
        correct: { type: integer }
        total: { type: integer }
        pointsEarned: { type: integer }
        at: { $ref: '#/components/schemas/Timestamp' }
        newBadges: { type: array, items: { $ref: '#/components/schemas/Badge' } }
