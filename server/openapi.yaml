openapi: 3.0.3
info:
  title: Moonstep API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: account_retrieve
      description: Return the account's e-mail address and entitlement.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: account_destroy
      description: Delete the account with all its rows and stored files.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /articles:
    get:
      operationId: articles_retrieve
      description: Return the articles published or withdrawn after `since`, in all
        languages.
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The `version` of the previous response.
      tags:
      - articles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArticleChanges'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/apple:
    post:
      operationId: auth_apple_create
      description: Exchange Apple's authorization code for tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppleSession'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/apple/callback:
    post:
      operationId: auth_apple_callback_create
      description: Forward Apple's `form_post` to the app. The code is useless without
        the app's nonce.
      tags:
      - auth
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/AppleCallbackRequest'
        required: true
      responses:
        '303':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password/change:
    post:
      operationId: auth_password_change_create
      description: Change the password, and revoke every session except the caller's.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password/confirm:
    post:
      operationId: auth_password_confirm_create
      description: Set a password with an e-mailed code, revoke all sessions, and
        start a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password/reset:
    post:
      operationId: auth_password_reset_create
      description: E-mail a reset code. The response does not tell whether the account
        exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Issue a new access token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/signin:
    post:
      operationId: auth_signin_create
      description: Exchange an e-mail address and a password for tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/signout:
    post:
      operationId: auth_signout_create
      description: Revoke one device's refresh token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/signup:
    post:
      operationId: auth_signup_create
      description: Create an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /course:
    get:
      operationId: course_retrieve
      description: Return the latest enrollment with its confirmed counters.
      tags:
      - course
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /course/certificate:
    get:
      operationId: course_certificate_retrieve
      description: Return the PDF of the latest delivery.
      tags:
      - course
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: course_certificate_create
      description: Request the certificate of the latest completed enrollment, once.
      tags:
      - course
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CertificateRecipientRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /course/certificate/resend:
    post:
      operationId: course_certificate_resend_create
      description: Send the certificate again, at most three times. The body may correct
        its recipient.
      tags:
      - course
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CertificateCorrectionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /course/offer:
    get:
      operationId: course_offer_retrieve
      description: Return the operator's certification of the course, if there is
        one.
      tags:
      - course
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourseOffer'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: health_retrieve
      description: Report whether the process can reach PostgreSQL.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases:
    post:
      operationId: purchases_create
      description: Verify a store's receipt, and return the resulting entitlement
        and course.
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseState'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /quiz-attempts:
    post:
      operationId: quiz_attempts_create
      description: Grade and store an attempt. Idempotent by `id`.
      tags:
      - quiz-attempts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuizAttemptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GradedAttempt'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /quizzes:
    get:
      operationId: quizzes_retrieve
      description: Return the latest version of every published quiz, in all languages.
      tags:
      - quizzes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync:
    post:
      operationId: sync_create
      description: Apply a device's queued ops and return the changes after its cursor.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/ticket:
    post:
      operationId: sync_ticket_create
      description: Issue the ticket that the WebSocket at `/sync/socket` takes as
        its first message.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocketTicket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    Account:
      type: object
      properties:
        email:
          type: string
          format: email
        entitlement:
          $ref: '#/components/schemas/Entitlement'
      required:
      - email
      - entitlement
    AppleCallbackRequest:
      type: object
      properties:
        state:
          type: string
          minLength: 1
          maxLength: 200
        code:
          type: string
          minLength: 1
          maxLength: 1000
        error:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - state
    AppleSession:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        email:
          type: string
          format: email
        isPasswordless:
          type: boolean
      required:
      - access
      - email
      - isPasswordless
      - refresh
    AppleSignInRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          description: Apple's authorization code.
          maxLength: 1000
        nonce:
          type: string
          minLength: 1
          description: The value whose SHA-256 the app sent to Apple.
          maxLength: 200
      required:
      - code
      - nonce
    Article:
      type: object
      properties:
        id:
          type: string
          description: The slug, which all languages of an item share.
        language:
          enum:
          - en
          - de
          type: string
          x-spec-enum-id: fe98ee970a2fed33
        category:
          type: string
        title:
          type: string
        version:
          type: integer
        position:
          type: integer
        summary:
          type: string
        minutes:
          type: integer
        bodyMd:
          type: string
      required:
      - bodyMd
      - category
      - id
      - language
      - minutes
      - position
      - summary
      - title
      - version
    ArticleChanges:
      type: object
      properties:
        articles:
          type: array
          items:
            $ref: '#/components/schemas/Article'
        withdrawnIds:
          type: array
          items:
            type: string
        version:
          type: integer
      required:
      - articles
      - version
      - withdrawnIds
    CertificateCorrectionRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - de
          type: string
          x-spec-enum-id: fe98ee970a2fed33
          description: Initially `en`.
    CertificateRecipientRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - de
          type: string
          x-spec-enum-id: fe98ee970a2fed33
          description: Initially `en`.
      required:
      - email
      - name
    Certification:
      type: object
      properties:
        provider:
          type: string
        courseId:
          type: string
      required:
      - courseId
      - provider
    Change:
      oneOf:
      - $ref: '#/components/schemas/ChildUpsertChange'
      - $ref: '#/components/schemas/RoutineUpsertChange'
      - $ref: '#/components/schemas/RoutineRunUpsertChange'
      - $ref: '#/components/schemas/SleepEntryUpsertChange'
      - $ref: '#/components/schemas/StarTaskUpsertChange'
      - $ref: '#/components/schemas/RewardUpsertChange'
      - $ref: '#/components/schemas/StarEventUpsertChange'
      - $ref: '#/components/schemas/DeleteChange'
    ChildPayload:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 30
        birthDate:
          type: string
          format: date
        targetBedtime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        planGoalBedtime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
        planStepStartedOn:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - birthDate
      - createdAt
      - name
      - planGoalBedtime
      - planStepStartedOn
      - targetBedtime
      - updatedAt
    ChildPayloadRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 30
        birthDate:
          type: string
          format: date
        targetBedtime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        planGoalBedtime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
        planStepStartedOn:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - birthDate
      - createdAt
      - name
      - planGoalBedtime
      - planStepStartedOn
      - targetBedtime
      - updatedAt
    ChildUpsertChange:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/ChildPayload'
        entity:
          enum:
          - child
          type: string
          x-spec-enum-id: 556a5c7b0234e6de
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
      required:
      - entity
      - op
      - payload
      - recordId
    ChildUpsertOpRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/ChildPayloadRequest'
        entity:
          enum:
          - child
          type: string
          x-spec-enum-id: 556a5c7b0234e6de
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
        id:
          type: string
          format: uuid
        queuedAt:
          type: string
          format: date-time
      required:
      - entity
      - id
      - op
      - payload
      - queuedAt
      - recordId
    Course:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        purchasedAt:
          type: string
          format: date-time
        deadline:
          type: string
          format: date-time
        status:
          enum:
          - active
          - completed
          - expired
          type: string
          x-spec-enum-id: 553f89b0f41c3b5c
        quizzesPassed:
          type: integer
        passedQuizIds:
          type: array
          items:
            type: string
        routinesCompleted:
          type: integer
        lastRoutineDay:
          type: string
          format: date
          nullable: true
        certificateRequestedAt:
          type: string
          format: date-time
          nullable: true
        certificateName:
          type: string
          nullable: true
        certificateEmail:
          type: string
          nullable: true
        certificateDeliveryStatus:
          enum:
          - queued
          - delayed
          - sent
          - refused
          - null
          type: string
          x-spec-enum-id: 4795d70d83a0efeb
          nullable: true
        certificateResendsLeft:
          type: integer
        earlierCompletion:
          allOf:
          - $ref: '#/components/schemas/Enrollment'
          nullable: true
          description: The latest completed enrollment, if this enrollment is not
            completed.
      required:
      - certificateDeliveryStatus
      - certificateEmail
      - certificateName
      - certificateRequestedAt
      - certificateResendsLeft
      - deadline
      - earlierCompletion
      - id
      - lastRoutineDay
      - passedQuizIds
      - purchasedAt
      - quizzesPassed
      - routinesCompleted
      - status
      - userId
    CourseOffer:
      type: object
      properties:
        certification:
          allOf:
          - $ref: '#/components/schemas/Certification'
          nullable: true
      required:
      - certification
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    DeleteChange:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/SyncedPayload'
        entity:
          enum:
          - child
          - routine
          - routineRun
          - sleepEntry
          - starTask
          - reward
          - starEvent
          type: string
          x-spec-enum-id: c05a9ed75be4075a
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - delete
          type: string
          x-spec-enum-id: f49aa7c4d84ef7d7
      required:
      - entity
      - op
      - payload
      - recordId
    DeleteOpRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/SyncedPayloadRequest'
        entity:
          enum:
          - child
          - routine
          - routineRun
          - sleepEntry
          - starTask
          - reward
          - starEvent
          type: string
          x-spec-enum-id: c05a9ed75be4075a
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - delete
          type: string
          x-spec-enum-id: f49aa7c4d84ef7d7
        id:
          type: string
          format: uuid
        queuedAt:
          type: string
          format: date-time
      required:
      - entity
      - id
      - op
      - payload
      - queuedAt
      - recordId
    Enrollment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        purchasedAt:
          type: string
          format: date-time
        deadline:
          type: string
          format: date-time
        status:
          enum:
          - active
          - completed
          - expired
          type: string
          x-spec-enum-id: 553f89b0f41c3b5c
        quizzesPassed:
          type: integer
        passedQuizIds:
          type: array
          items:
            type: string
        routinesCompleted:
          type: integer
        lastRoutineDay:
          type: string
          format: date
          nullable: true
        certificateRequestedAt:
          type: string
          format: date-time
          nullable: true
        certificateName:
          type: string
          nullable: true
        certificateEmail:
          type: string
          nullable: true
        certificateDeliveryStatus:
          enum:
          - queued
          - delayed
          - sent
          - refused
          - null
          type: string
          x-spec-enum-id: 4795d70d83a0efeb
          nullable: true
        certificateResendsLeft:
          type: integer
      required:
      - certificateDeliveryStatus
      - certificateEmail
      - certificateName
      - certificateRequestedAt
      - certificateResendsLeft
      - deadline
      - id
      - lastRoutineDay
      - passedQuizIds
      - purchasedAt
      - quizzesPassed
      - routinesCompleted
      - status
      - userId
    Entitlement:
      type: object
      properties:
        tier:
          enum:
          - basic
          - pro
          type: string
          x-spec-enum-id: fcc3f69f78248d5c
        source:
          enum:
          - subscription
          - course
          - none
          type: string
          x-spec-enum-id: 5627c13993a446f8
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - expiresAt
      - source
      - tier
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Error codes by field path.
      required:
      - code
      - message
    GradedAttempt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        quizId:
          type: string
        scorePct:
          type: integer
        passed:
          type: boolean
        at:
          type: string
          format: date-time
      required:
      - at
      - id
      - passed
      - quizId
      - scorePct
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    OpRequest:
      oneOf:
      - $ref: '#/components/schemas/ChildUpsertOpRequest'
      - $ref: '#/components/schemas/RoutineUpsertOpRequest'
      - $ref: '#/components/schemas/RoutineRunUpsertOpRequest'
      - $ref: '#/components/schemas/SleepEntryUpsertOpRequest'
      - $ref: '#/components/schemas/StarTaskUpsertOpRequest'
      - $ref: '#/components/schemas/RewardUpsertOpRequest'
      - $ref: '#/components/schemas/StarEventUpsertOpRequest'
      - $ref: '#/components/schemas/DeleteOpRequest'
    OpResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - applied
          - superseded
          - rejected
          type: string
          x-spec-enum-id: f936c1b2d51895d0
        code:
          type: string
        message:
          type: string
        serverRecord:
          allOf:
          - $ref: '#/components/schemas/Change'
          nullable: true
      required:
      - id
      - status
    PasswordChangeRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - de
          type: string
          x-spec-enum-id: fe98ee970a2fed33
          default: en
          description: The language of the e-mail that the request causes.
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - password
    PasswordConfirmRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        language:
          enum:
          - en
          - de
          type: string
          x-spec-enum-id: fe98ee970a2fed33
          default: en
          description: The language of the e-mail that the request causes.
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - de
          type: string
          x-spec-enum-id: fe98ee970a2fed33
          default: en
          description: The language of the e-mail that the request causes.
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PurchaseState:
      type: object
      properties:
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        course:
          allOf:
          - $ref: '#/components/schemas/Course'
          nullable: true
      required:
      - course
      - entitlement
    Question:
      type: object
      properties:
        text:
          type: string
        options:
          type: array
          items:
            type: string
        correctIndex:
          type: integer
        explanation:
          type: string
      required:
      - correctIndex
      - explanation
      - options
      - text
    Quiz:
      type: object
      properties:
        id:
          type: string
          description: The slug, which all languages of an item share.
        language:
          enum:
          - en
          - de
          type: string
          x-spec-enum-id: fe98ee970a2fed33
        category:
          type: string
        title:
          type: string
        version:
          type: integer
        questions:
          type: array
          items:
            $ref: '#/components/schemas/Question'
      required:
      - category
      - id
      - language
      - questions
      - title
      - version
    QuizAttemptRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        quizId:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^[-a-zA-Z0-9_]+$
        quizVersion:
          type: integer
          minimum: 1
        answers:
          type: array
          items:
            type: integer
          description: One option index per question.
        at:
          type: string
          format: date-time
      required:
      - answers
      - at
      - id
      - quizId
      - quizVersion
    QuizList:
      type: object
      properties:
        quizzes:
          type: array
          items:
            $ref: '#/components/schemas/Quiz'
      required:
      - quizzes
    ReceiptRequest:
      type: object
      properties:
        store:
          type: string
          minLength: 1
          description: '`app_store` or `google_play`.'
          maxLength: 20
        productId:
          enum:
          - pro_monthly
          - pro_yearly
          - course
          type: string
          x-spec-enum-id: 3f21ebd7e74b3ee3
        receipt:
          type: string
          minLength: 1
          description: A signed transaction or a purchase token.
          maxLength: 20000
        timeZone:
          type: string
          minLength: 1
          description: An IANA time-zone name.
      required:
      - productId
      - receipt
      - store
      - timeZone
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    RewardPayload:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 40
        icon:
          type: string
          maxLength: 50
          pattern: ^[a-z0-9-]+$
        cost:
          type: integer
          maximum: 100
          minimum: 1
      required:
      - childId
      - cost
      - icon
      - title
      - updatedAt
    RewardPayloadRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 40
        icon:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[a-z0-9-]+$
        cost:
          type: integer
          maximum: 100
          minimum: 1
      required:
      - childId
      - cost
      - icon
      - title
      - updatedAt
    RewardUpsertChange:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/RewardPayload'
        entity:
          enum:
          - reward
          type: string
          x-spec-enum-id: 7d7096c2b007ea26
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
      required:
      - entity
      - op
      - payload
      - recordId
    RewardUpsertOpRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/RewardPayloadRequest'
        entity:
          enum:
          - reward
          type: string
          x-spec-enum-id: 7d7096c2b007ea26
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
        id:
          type: string
          format: uuid
        queuedAt:
          type: string
          format: date-time
      required:
      - entity
      - id
      - op
      - payload
      - queuedAt
      - recordId
    RoutinePayload:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 40
        isArchived:
          type: boolean
        createdAt:
          type: string
          format: date-time
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutineStep'
      required:
      - childId
      - createdAt
      - isArchived
      - name
      - steps
      - updatedAt
    RoutinePayloadRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        isArchived:
          type: boolean
        createdAt:
          type: string
          format: date-time
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutineStepRequest'
      required:
      - childId
      - createdAt
      - isArchived
      - name
      - steps
      - updatedAt
    RoutineRunPayload:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        routineId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        status:
          enum:
          - completed
          - aborted
          type: string
          x-spec-enum-id: 76c60cfa251979f9
        stepsDone:
          type: integer
          maximum: 20
          minimum: 0
        countsForCourse:
          type: boolean
          readOnly: true
      required:
      - childId
      - countsForCourse
      - endedAt
      - routineId
      - startedAt
      - status
      - stepsDone
      - updatedAt
    RoutineRunPayloadRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        routineId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        status:
          enum:
          - completed
          - aborted
          type: string
          x-spec-enum-id: 76c60cfa251979f9
        stepsDone:
          type: integer
          maximum: 20
          minimum: 0
      required:
      - childId
      - endedAt
      - routineId
      - startedAt
      - status
      - stepsDone
      - updatedAt
    RoutineRunUpsertChange:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/RoutineRunPayload'
        entity:
          enum:
          - routineRun
          type: string
          x-spec-enum-id: ace58f5bb1bb54cc
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
      required:
      - entity
      - op
      - payload
      - recordId
    RoutineRunUpsertOpRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/RoutineRunPayloadRequest'
        entity:
          enum:
          - routineRun
          type: string
          x-spec-enum-id: ace58f5bb1bb54cc
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
        id:
          type: string
          format: uuid
        queuedAt:
          type: string
          format: date-time
      required:
      - entity
      - id
      - op
      - payload
      - queuedAt
      - recordId
    RoutineStep:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 40
        icon:
          type: string
          maxLength: 50
          pattern: ^[a-z0-9-]+$
        catalogKey:
          type: string
          nullable: true
          maxLength: 30
        timerMinutes:
          type: integer
          maximum: 60
          minimum: 1
          nullable: true
      required:
      - catalogKey
      - icon
      - id
      - timerMinutes
      - title
    RoutineStepRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 40
        icon:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[a-z0-9-]+$
        catalogKey:
          type: string
          nullable: true
          minLength: 1
          maxLength: 30
        timerMinutes:
          type: integer
          maximum: 60
          minimum: 1
          nullable: true
      required:
      - catalogKey
      - icon
      - id
      - timerMinutes
      - title
    RoutineUpsertChange:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/RoutinePayload'
        entity:
          enum:
          - routine
          type: string
          x-spec-enum-id: c7aa32dad1e3ee9b
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
      required:
      - entity
      - op
      - payload
      - recordId
    RoutineUpsertOpRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/RoutinePayloadRequest'
        entity:
          enum:
          - routine
          type: string
          x-spec-enum-id: c7aa32dad1e3ee9b
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
        id:
          type: string
          format: uuid
        queuedAt:
          type: string
          format: date-time
      required:
      - entity
      - id
      - op
      - payload
      - queuedAt
      - recordId
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    SleepEntryPayload:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        night:
          type: string
          format: date
        bedtime:
          type: string
          format: date-time
          nullable: true
        bedtimeUtcOffset:
          type: integer
          maximum: 840
          minimum: -720
          nullable: true
        onsetAt:
          type: string
          format: date-time
        onsetUtcOffset:
          type: integer
          maximum: 840
          minimum: -720
        wakeAt:
          type: string
          format: date-time
        wakeUtcOffset:
          type: integer
          maximum: 840
          minimum: -720
        wakings:
          type: integer
          maximum: 20
          minimum: 0
        quality:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        note:
          type: string
          maxLength: 500
      required:
      - bedtime
      - bedtimeUtcOffset
      - childId
      - night
      - note
      - onsetAt
      - onsetUtcOffset
      - quality
      - updatedAt
      - wakeAt
      - wakeUtcOffset
      - wakings
    SleepEntryPayloadRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        night:
          type: string
          format: date
        bedtime:
          type: string
          format: date-time
          nullable: true
        bedtimeUtcOffset:
          type: integer
          maximum: 840
          minimum: -720
          nullable: true
        onsetAt:
          type: string
          format: date-time
        onsetUtcOffset:
          type: integer
          maximum: 840
          minimum: -720
        wakeAt:
          type: string
          format: date-time
        wakeUtcOffset:
          type: integer
          maximum: 840
          minimum: -720
        wakings:
          type: integer
          maximum: 20
          minimum: 0
        quality:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        note:
          type: string
          maxLength: 500
      required:
      - bedtime
      - bedtimeUtcOffset
      - childId
      - night
      - note
      - onsetAt
      - onsetUtcOffset
      - quality
      - updatedAt
      - wakeAt
      - wakeUtcOffset
      - wakings
    SleepEntryUpsertChange:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/SleepEntryPayload'
        entity:
          enum:
          - sleepEntry
          type: string
          x-spec-enum-id: 48fcccaddfdaec8a
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
      required:
      - entity
      - op
      - payload
      - recordId
    SleepEntryUpsertOpRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/SleepEntryPayloadRequest'
        entity:
          enum:
          - sleepEntry
          type: string
          x-spec-enum-id: 48fcccaddfdaec8a
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
        id:
          type: string
          format: uuid
        queuedAt:
          type: string
          format: date-time
      required:
      - entity
      - id
      - op
      - payload
      - queuedAt
      - recordId
    SocketTicket:
      type: object
      properties:
        ticket:
          type: string
      required:
      - ticket
    StarEventPayload:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        delta:
          type: integer
          maximum: 100
          minimum: -100
        reason:
          type: string
          maxLength: 40
        taskId:
          type: string
          format: uuid
          nullable: true
        rewardId:
          type: string
          format: uuid
          nullable: true
        reversedEventId:
          type: string
          format: uuid
          nullable: true
        at:
          type: string
          format: date-time
      required:
      - at
      - childId
      - delta
      - reason
      - reversedEventId
      - rewardId
      - taskId
      - updatedAt
    StarEventPayloadRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        delta:
          type: integer
          maximum: 100
          minimum: -100
        reason:
          type: string
          minLength: 1
          maxLength: 40
        taskId:
          type: string
          format: uuid
          nullable: true
        rewardId:
          type: string
          format: uuid
          nullable: true
        reversedEventId:
          type: string
          format: uuid
          nullable: true
        at:
          type: string
          format: date-time
      required:
      - at
      - childId
      - delta
      - reason
      - reversedEventId
      - rewardId
      - taskId
      - updatedAt
    StarEventUpsertChange:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/StarEventPayload'
        entity:
          enum:
          - starEvent
          type: string
          x-spec-enum-id: e394a05b08dad8d7
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
      required:
      - entity
      - op
      - payload
      - recordId
    StarEventUpsertOpRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/StarEventPayloadRequest'
        entity:
          enum:
          - starEvent
          type: string
          x-spec-enum-id: e394a05b08dad8d7
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
        id:
          type: string
          format: uuid
        queuedAt:
          type: string
          format: date-time
      required:
      - entity
      - id
      - op
      - payload
      - queuedAt
      - recordId
    StarTaskPayload:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 40
        icon:
          type: string
          maxLength: 50
          pattern: ^[a-z0-9-]+$
        stars:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - childId
      - icon
      - stars
      - title
      - updatedAt
    StarTaskPayloadRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        childId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 40
        icon:
          type: string
          minLength: 1
          maxLength: 50
          pattern: ^[a-z0-9-]+$
        stars:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - childId
      - icon
      - stars
      - title
      - updatedAt
    StarTaskUpsertChange:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/StarTaskPayload'
        entity:
          enum:
          - starTask
          type: string
          x-spec-enum-id: 69cfdb2d15c34b0f
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
      required:
      - entity
      - op
      - payload
      - recordId
    StarTaskUpsertOpRequest:
      type: object
      properties:
        payload:
          $ref: '#/components/schemas/StarTaskPayloadRequest'
        entity:
          enum:
          - starTask
          type: string
          x-spec-enum-id: 69cfdb2d15c34b0f
        recordId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          type: string
          x-spec-enum-id: f47e92bcd692336f
        id:
          type: string
          format: uuid
        queuedAt:
          type: string
          format: date-time
      required:
      - entity
      - id
      - op
      - payload
      - queuedAt
      - recordId
    SyncRequest:
      type: object
      properties:
        epoch:
          type: string
          format: uuid
          nullable: true
        cursor:
          type: integer
          minimum: 0
        ops:
          type: array
          items:
            $ref: '#/components/schemas/OpRequest'
          maxItems: 500
      required:
      - cursor
      - epoch
      - ops
    SyncResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OpResult'
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
        epoch:
          type: string
          format: uuid
        cursor:
          type: integer
        hasMore:
          type: boolean
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        course:
          allOf:
          - $ref: '#/components/schemas/Course'
          nullable: true
      required:
      - changes
      - cursor
      - epoch
      - hasMore
      - results
    SyncedPayload:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
      required:
      - updatedAt
    SyncedPayloadRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
      required:
      - updatedAt
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
