openapi: 3.0.3
info:
  title: Seabag API
  version: 1.0.0
  description: The API of the phone app (/api/v1) and of the crewing office's system
    (/integration/v1).
paths:
  /api/v1/auth/code:
    post:
      operationId: auth_code_create
      description: Send a sign-in code by e-mail.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Issue a newer token for the same session.
      tags:
      - auth
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: End the session.
      tags:
      - auth
      security:
      - crewToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/auth/verify:
    post:
      operationId: auth_verify_create
      description: Exchange a sign-in code for a token.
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
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/me:
    get:
      operationId: me_retrieve
      description: The user, the feature flags, and a token per resource that changes
        when the resource does.
      tags:
      - me
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/notices:
    get:
      operationId: notices_retrieve
      description: Notices, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - notices
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/notices/{id}/read:
    patch:
      operationId: notices_read_partial_update
      description: Mark a notice as read.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A retry with the same key replays the first 2xx response.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notices
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/ping:
    get:
      operationId: ping_retrieve
      description: The connectivity probe.
      tags:
      - ping
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    CredentialsRequest:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - code
      - email
    CurrentUser:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - applicant
          - seafarer
          type: string
          description: |-
            * `applicant` - applicant
            * `seafarer` - seafarer
          x-spec-enum-id: 13261899b73220fd
        approvalStatus:
          enum:
          - pending
          - approved
          - suspended
          type: string
          description: |-
            * `pending` - pending
            * `approved` - approved
            * `suspended` - suspended
          x-spec-enum-id: e77cdc13acbf4e64
        featureFlags:
          type: array
          items:
            enum:
            - profile
            - documents
            - notices
            - vacancies
            - tasks
            - health
            - voyage
            - joining
            - payslip
            - finance
            type: string
            description: |-
              * `profile` - profile
              * `documents` - documents
              * `notices` - notices
              * `vacancies` - vacancies
              * `tasks` - tasks
              * `health` - health
              * `voyage` - voyage
              * `joining` - joining
              * `payslip` - payslip
              * `finance` - finance
            x-spec-enum-id: 4f72b04c5bb9f051
          readOnly: true
        resourceVersions:
          type: object
          additionalProperties:
            type: string
          readOnly: true
      required:
      - approvalStatus
      - email
      - featureFlags
      - id
      - resourceVersions
      - role
    EmailRequest:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Error:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/FieldError'
        retryAfterSeconds:
          type: integer
      required:
      - code
      - message
    FieldError:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    Notice:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        publishedAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
        isUnread:
          type: boolean
          readOnly: true
          description: False also for a notice older than the account.
      required:
      - body
      - id
      - isUnread
      - publishedAt
      - readAt
      - title
    NoticePage:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notice'
        next:
          type: string
          nullable: true
          description: The URL of the next, older page.
        unreadCount:
          type: integer
      required:
      - next
      - results
      - unreadCount
    SignInResult:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    Token:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        token:
          type: string
      required:
      - token
    User:
      type: object
      description: |-
        Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase.

        Only declared fields are renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD
        would need the camelCase name: use validate, or a field's validators, instead.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - applicant
          - seafarer
          type: string
          description: |-
            * `applicant` - applicant
            * `seafarer` - seafarer
          x-spec-enum-id: 13261899b73220fd
        approvalStatus:
          enum:
          - pending
          - approved
          - suspended
          type: string
          description: |-
            * `pending` - pending
            * `approved` - approved
            * `suspended` - suspended
          x-spec-enum-id: e77cdc13acbf4e64
        featureFlags:
          type: array
          items:
            enum:
            - profile
            - documents
            - notices
            - vacancies
            - tasks
            - health
            - voyage
            - joining
            - payslip
            - finance
            type: string
            description: |-
              * `profile` - profile
              * `documents` - documents
              * `notices` - notices
              * `vacancies` - vacancies
              * `tasks` - tasks
              * `health` - health
              * `voyage` - voyage
              * `joining` - joining
              * `payslip` - payslip
              * `finance` - finance
            x-spec-enum-id: 4f72b04c5bb9f051
          readOnly: true
      required:
      - approvalStatus
      - email
      - featureFlags
      - id
      - role
  securitySchemes:
    crewToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
