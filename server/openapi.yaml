openapi: 3.0.3
info:
  title: Seabag API
  version: 1.0.0
  description: The API of the phone app (/api/v1) and of the crewing office's system
    (/integration/v1).
paths:
  /api/v1/assignments:
    get:
      operationId: assignments_list
      description: The user's assignments of every status, by planned joining date.
      tags:
      - assignments
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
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
  /api/v1/company:
    get:
      operationId: company_retrieve
      description: The company's crewing and emergency contacts and its complaint
        procedure.
      tags:
      - company
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/documents:
    get:
      operationId: documents_list
      description: The user's documents, newest first, archived ones included.
      tags:
      - documents
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: documents_create
      description: |-
        Add a document and start extraction.

        Refusal codes: no_files, too_many_files, pdf_not_alone, file_empty, file_too_large, image_too_large,
        unsupported_file_type, file_damaged, pdf_password_protected, document_limit_reached,
        replaced_document_not_found, replaced_type_mismatch, upload_not_found, upload_incomplete.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A retry with the same key replays the first 2xx response.
      tags:
      - documents
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/DocumentCreationRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentCreationRequest'
        required: true
      security:
      - crewToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/documents/{id}:
    get:
      operationId: documents_retrieve
      description: One document. Its status leaves extracting within 60 seconds of
        the upload.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: documents_destroy
      description: Delete a document that is not verified, with its files.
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
      - documents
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
  /api/v1/documents/{id}/archive:
    post:
      operationId: documents_archive_create
      description: Archive a verified document.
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
      - documents
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/documents/{id}/confirm:
    post:
      operationId: documents_confirm_create
      description: |-
        Send the reviewed values to the office.

        Field codes: issue_date_in_future on issueDate; expiry_required, expiry_conflict and expiry_not_after_issue
        on expiryDate.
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
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentConfirmationRequest'
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/documents/{id}/files/{index}:
    get:
      operationId: documents_files_retrieve
      description: |-
        One stored file of a document, by its index in fileKeys.

        With Range the reply is 206 with Content-Range, or the whole file if If-Range is not its current key.
        Refusal code: range_not_satisfiable.
      parameters:
      - in: header
        name: If-Range
        schema:
          type: string
        description: The file key, in double quotes.
      - in: header
        name: Range
        schema:
          type: string
        description: bytes=FIRST-LAST, or bytes=FIRST- for the rest.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: index
        schema:
          type: integer
        required: true
      tags:
      - documents
      security:
      - crewToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/finance:
    get:
      operationId: finance_list
      description: 'Allotments and advances: those without paidOn first, then the
        latest paid.'
      tags:
      - finance
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FinanceItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/forms:
    get:
      operationId: forms_list
      description: Forms and declarations, the earliest due date first.
      tags:
      - forms
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Form'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/forms/{id}/draft:
    post:
      operationId: forms_draft_create
      description: Save incomplete answers. A submitted or accepted form gives 409
        invalid_transition.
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
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormDraftRequest'
        required: true
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/forms/{id}/signatures/{key}:
    get:
      operationId: forms_signatures_retrieve
      description: The image of a signature answer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - forms
      security:
      - crewToken: []
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/forms/{id}/submit:
    post:
      operationId: forms_submit_create
      description: Validate the answers, send them to the office and lock the form.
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
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormSubmitRequest'
        required: true
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/health-records:
    get:
      operationId: health_records_list
      description: Medical exams, vaccinations and fitness results, newest first.
      tags:
      - health-records
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HealthRecord'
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
  /api/v1/payslips:
    get:
      operationId: payslips_list
      description: Published payslips with their lines, the latest period first.
      tags:
      - payslips
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Payslip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/payslips/{id}:
    get:
      operationId: payslips_retrieve
      description: One published payslip.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payslips
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payslip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/payslips/{id}/email:
    post:
      operationId: payslips_email_create
      description: |-
        Mail the payslip as a PDF to the user's own address.

        Gives 429 throttled past 24 mails a day or for a repeat within a minute, and 503 mail_unavailable.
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
      - payslips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayslipMailRequest'
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayslipMailResult'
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
  /api/v1/profile:
    get:
      operationId: profile_retrieve
      description: The user's profile.
      tags:
      - profile
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: profile_partial_update
      description: Merge edits into pendingChanges, for review by staff.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A retry with the same key replays the first 2xx response.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileEditsRequest'
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/profile/availability:
    put:
      operationId: profile_availability_update
      description: Tell the office from which date the user can join. It takes effect
        without review.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A retry with the same key replays the first 2xx response.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvailabilityRequest'
        required: true
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/sea-service:
    get:
      operationId: sea_service_list
      description: Contracts, the latest sign-on first.
      tags:
      - sea-service
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SeaService'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/uploads:
    post:
      operationId: uploads_create
      description: |-
        Start a tus 1.0.0 upload of at most 15 MB. It expires 60 days after its last chunk.

        The same Idempotency-Key returns the same upload while it exists, and may be used again for POST /documents.
        The response has the headers Location and Upload-Offset. Refusal codes: file_empty, file_too_large,
        upload_quota_exceeded.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A retry with the same key replays the first 2xx response.
      - in: header
        name: Upload-Length
        schema:
          type: integer
        required: true
      tags:
      - uploads
      security:
      - crewToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/uploads/{id}:
    patch:
      operationId: uploads_partial_update
      description: |-
        Append at most 256 KB. The response header Upload-Offset gives the new offset.

        HEAD on this path gives the current Upload-Offset. Refusal codes: upload_not_found (404),
        upload_offset_mismatch (409), chunk_too_large and upload_length_exceeded (413).
      parameters:
      - in: header
        name: Upload-Offset
        schema:
          type: integer
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      requestBody:
        content:
          application/offset+octet-stream:
            schema:
              type: string
              format: binary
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
    delete:
      operationId: uploads_destroy
      description: Discard an upload and its bytes.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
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
  /api/v1/vacancies:
    get:
      operationId: vacancies_list
      description: Open vacancies, and closed ones that the user applied to, by closing
        date.
      tags:
      - vacancies
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Vacancy'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/vacancies/{id}/apply:
    post:
      operationId: vacancies_apply_create
      description: Apply to a vacancy. A refusal is 409, with the code already_applied
        or vacancy_closed.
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
      - vacancies
      security:
      - crewToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vacancy'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/assignments/{externalId}:
    get:
      operationId: integration_assignments_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationAssignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_assignments_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationAssignmentRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationAssignment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationAssignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_assignments_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/company:
    get:
      operationId: integration_company_retrieve
      description: Read the company's contacts.
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationCompany'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_company_update
      description: Replace the company's contacts.
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationCompanyRequest'
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationCompany'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/documents/{externalId}:
    get:
      operationId: integration_documents_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_documents_update
      description: Create (201) or replace (200) a verified document. Sending the
        stored values again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationCompanyDocumentRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/IntegrationCompanyDocumentRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationDocument'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_documents_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/documents/{id}/archive:
    post:
      operationId: integration_documents_archive_create
      description: 'Apply the decision: archive. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/documents/{id}/correct:
    post:
      operationId: integration_documents_correct_create
      description: 'Apply the decision: correct. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationDocumentCorrectionRequest'
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/documents/{id}/files/{index}:
    get:
      operationId: integration_documents_files_retrieve
      description: One file of a document, counted from 0.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: index
        schema:
          type: integer
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/documents/{id}/reject:
    post:
      operationId: integration_documents_reject_create
      description: 'Apply the decision: reject. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationReasonRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/documents/{id}/revoke:
    post:
      operationId: integration_documents_revoke_create
      description: 'Apply the decision: revoke. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationReasonRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/documents/{id}/verify:
    post:
      operationId: integration_documents_verify_create
      description: 'Apply the decision: verify. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/events:
    get:
      operationId: integration_events_retrieve
      description: What crew submitted, in order. A cursor that this database did
        not issue gives 409 unknown_cursor.
      parameters:
      - in: query
        name: after
        schema:
          type: string
          format: uuid
          nullable: true
        description: The cursor of the last processed event.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 100
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationEventPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/finance-items/{externalId}:
    get:
      operationId: integration_finance_items_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFinanceItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_finance_items_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationFinanceItemRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFinanceItem'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFinanceItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_finance_items_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/form-assignments/{externalId}:
    get:
      operationId: integration_form_assignments_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFormAssignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_form_assignments_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationFormAssignmentRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFormAssignment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFormAssignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_form_assignments_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/form-templates/{externalId}:
    get:
      operationId: integration_form_templates_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFormTemplate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_form_templates_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationFormTemplateRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFormTemplate'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFormTemplate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_form_templates_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/forms/{id}/accept:
    post:
      operationId: integration_forms_accept_create
      description: 'Apply the decision: accept. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationRevisionRequest'
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFormAssignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/forms/{id}/return:
    post:
      operationId: integration_forms_return_create
      description: 'Apply the decision: return. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationFormReturnRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationFormAssignment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/forms/{id}/signatures/{signatureId}:
    get:
      operationId: integration_forms_signatures_retrieve
      description: A signature image. It stays readable after the form is returned
        and signed again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: signatureId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/health-records/{externalId}:
    get:
      operationId: integration_health_records_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationHealthRecord'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_health_records_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationHealthRecordRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationHealthRecord'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationHealthRecord'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_health_records_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/notices/{externalId}:
    get:
      operationId: integration_notices_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationNotice'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_notices_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationNoticeRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationNotice'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationNotice'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_notices_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/payslips/{externalId}:
    get:
      operationId: integration_payslips_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationPayslip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_payslips_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationPayslipRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationPayslip'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationPayslip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_payslips_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/profile-changes/{id}/accept:
    post:
      operationId: integration_profile_changes_accept_create
      description: 'Apply the decision: accept. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationRevisionRequest'
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationProfileChange'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/profile-changes/{id}/reject:
    post:
      operationId: integration_profile_changes_reject_create
      description: 'Apply the decision: reject. A record in the wrong status gives
        409 invalid_transition.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationProfileChangeRejectionRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationProfileChange'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/sea-service/{externalId}:
    get:
      operationId: integration_sea_service_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationSeaService'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_sea_service_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationSeaServiceRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationSeaService'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationSeaService'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_sea_service_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/users/{externalId}:
    get:
      operationId: integration_users_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationUser'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_users_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationUserRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationUser'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationUser'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_users_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/users/{externalId}/end-sessions:
    post:
      operationId: integration_users_end_sessions_create
      description: Sign the user out on every phone. The user can sign in again.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /integration/v1/vacancies/{externalId}:
    get:
      operationId: integration_vacancies_retrieve
      description: Read the record.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationVacancy'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: integration_vacancies_update
      description: Create (201) or replace (200) the record. Sending the stored values
        again changes nothing.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IntegrationVacancyRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationVacancy'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationVacancy'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: integration_vacancies_destroy
      description: Delete the record with everything that belongs to it, including
        what crew entered.
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - integration
      security:
      - integrationKey: []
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
    AssignedTemplate:
      type: object
      properties:
        title:
          type: string
        fields:
          type: array
          items:
            $ref: '#/components/schemas/TemplateField'
      required:
      - fields
      - title
    AssignedTemplateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
        fields:
          type: array
          items:
            $ref: '#/components/schemas/TemplateFieldRequest'
      required:
      - fields
      - title
    Assignment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vesselName:
          type: string
        vesselType:
          type: string
          description: May be empty.
        rank:
          type: string
        port:
          type: string
        plannedJoin:
          type: string
          format: date
        plannedSignOff:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - proposed
          - confirmed
          - joining
          - onboard
          - completed
          - cancelled
          type: string
          description: |-
            * `proposed` - proposed
            * `confirmed` - confirmed
            * `joining` - joining
            * `onboard` - onboard
            * `completed` - completed
            * `cancelled` - cancelled
          x-spec-enum-id: 5b3cac6b5ad3fa86
        completedAt:
          type: string
          format: date-time
          nullable: true
          description: Set while the status is completed.
        readinessItems:
          type: array
          items:
            $ref: '#/components/schemas/ReadinessItem'
        joiningSteps:
          type: array
          items:
            $ref: '#/components/schemas/JoiningStep'
        updates:
          type: array
          items:
            $ref: '#/components/schemas/AssignmentUpdate'
          description: Newest first.
        travelLegs:
          type: array
          items:
            $ref: '#/components/schemas/TravelLeg'
        hotel:
          allOf:
          - $ref: '#/components/schemas/Hotel'
          nullable: true
        portAgent:
          allOf:
          - $ref: '#/components/schemas/PortAgent'
          nullable: true
      required:
      - completedAt
      - hotel
      - id
      - joiningSteps
      - plannedJoin
      - plannedSignOff
      - port
      - portAgent
      - rank
      - readinessItems
      - status
      - travelLegs
      - updates
      - vesselName
      - vesselType
    AssignmentUpdate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        postedAt:
          type: string
          format: date-time
      required:
      - id
      - postedAt
      - text
    AvailabilityRequest:
      type: object
      properties:
        availableFrom:
          type: string
          format: date
          nullable: true
          description: A past date is accepted; null clears it.
      required:
      - availableFrom
    Company:
      type: object
      description: A value that the company has not sent is an empty string.
      properties:
        name:
          type: string
        crewingName:
          type: string
          description: The person or desk that handles crewing.
        crewingPhone:
          type: string
        crewingEmail:
          type: string
        crewingHours:
          type: string
          description: Opening hours, as free text.
        crewingAddress:
          type: string
        emergencyName:
          type: string
          description: The person or desk that answers emergencies.
        emergencyPhone:
          type: string
        emergencyEmail:
          type: string
        complaintProcedure:
          type: string
          description: Plain text, with line breaks.
      required:
      - complaintProcedure
      - crewingAddress
      - crewingEmail
      - crewingHours
      - crewingName
      - crewingPhone
      - emergencyEmail
      - emergencyName
      - emergencyPhone
      - name
    CredentialsRequest:
      type: object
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
        digest:
          type: string
          default: ''
          description: Changes with any other field. The socket sends it too.
      required:
      - approvalStatus
      - email
      - featureFlags
      - id
      - resourceVersions
      - role
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        type:
          enum:
          - passport
          - seaman_book
          - coc
          - coe
          - medical
          - stcw_basic
          - visa
          - other
          type: string
          description: |-
            * `passport` - passport
            * `seaman_book` - seaman_book
            * `coc` - coc
            * `coe` - coe
            * `medical` - medical
            * `stcw_basic` - stcw_basic
            * `visa` - visa
            * `other` - other
          x-spec-enum-id: f580abe2852a0f1e
        status:
          enum:
          - extracting
          - review_needed
          - submitted
          - verified
          - rejected
          type: string
          description: |-
            * `extracting` - extracting
            * `review_needed` - review_needed
            * `submitted` - submitted
            * `verified` - verified
            * `rejected` - rejected
          x-spec-enum-id: 6c85fd675ba1c624
        title:
          type: string
        note:
          type: string
        fileKeys:
          type: array
          items:
            type: string
          readOnly: true
          description: One opaque key per file, which changes with its content. Download
            a file by its index here.
        mime:
          type: string
          description: image/jpeg or application/pdf; empty for a document with no
            files.
        sizeBytes:
          type: integer
          description: The total of the stored files.
        extracted:
          allOf:
          - $ref: '#/components/schemas/ExtractedValues'
          description: What was read, until the user confirms; then the confirmed
            values.
        neverExpires:
          type: boolean
        readings:
          allOf:
          - $ref: '#/components/schemas/Readings'
          nullable: true
          readOnly: true
          description: Null unless the status is review_needed.
        rejectReason:
          type: string
          nullable: true
          readOnly: true
          description: Null unless the status is rejected.
        replacesId:
          type: string
          format: uuid
          nullable: true
          description: The document that this one renews. It is archived when this
            one is verified.
        archivedAt:
          type: string
          format: date-time
          nullable: true
          description: If set, not counted and not flagged.
        createdAt:
          type: string
          format: date-time
      required:
      - archivedAt
      - createdAt
      - extracted
      - fileKeys
      - id
      - mime
      - neverExpires
      - note
      - readings
      - rejectReason
      - replacesId
      - sizeBytes
      - status
      - title
      - type
      - userId
    DocumentConfirmationRequest:
      type: object
      description: An omitted value is confirmed as empty; an omitted title is kept.
      properties:
        number:
          type: string
          default: ''
          maxLength: 200
        issueDate:
          type: string
          format: date
          nullable: true
        expiryDate:
          type: string
          format: date
          nullable: true
          description: Null exactly when neverExpires.
        authority:
          type: string
          default: ''
          maxLength: 200
        holderName:
          type: string
          default: ''
          maxLength: 200
        neverExpires:
          type: boolean
          default: false
        title:
          type: string
          maxLength: 200
    DocumentCreationRequest:
      type: object
      properties:
        type:
          enum:
          - passport
          - seaman_book
          - coc
          - coe
          - medical
          - stcw_basic
          - visa
          - other
          type: string
          description: |-
            * `passport` - passport
            * `seaman_book` - seaman_book
            * `coc` - coc
            * `coe` - coe
            * `medical` - medical
            * `stcw_basic` - stcw_basic
            * `visa` - visa
            * `other` - other
          x-spec-enum-id: f580abe2852a0f1e
        files:
          type: array
          items:
            type: string
            format: binary
          description: Up to 5 images (JPEG, PNG or HEIC) in page order, or 1 PDF;
            15 MB each.
        uploadId:
          type: string
          format: uuid
          nullable: true
          description: A finished upload, in place of files.
        title:
          type: string
          description: A renewal defaults to the old title.
          maxLength: 200
        note:
          type: string
          maxLength: 10000
        replacesId:
          type: string
          format: uuid
          nullable: true
          description: The document to renew, or a rejected one to upload again. A
            rejected one is archived at once.
      required:
      - type
    EmailRequest:
      type: object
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
    ExtractedValues:
      type: object
      properties:
        number:
          type: string
        issueDate:
          type: string
          format: date
          nullable: true
        expiryDate:
          type: string
          format: date
          nullable: true
        authority:
          type: string
        holderName:
          type: string
      required:
      - authority
      - expiryDate
      - holderName
      - issueDate
      - number
    FieldError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    FinanceItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        kind:
          enum:
          - allotment
          - advance
          type: string
          description: |-
            * `allotment` - allotment
            * `advance` - advance
          x-spec-enum-id: ebaa14f414f129ec
        amount:
          type: string
          format: decimal
        currency:
          type: string
          description: ISO 4217.
        status:
          type: string
          description: Free text from the company's system, such as paid.
        beneficiary:
          type: string
          nullable: true
        exchangeRate:
          type: string
          format: decimal
          nullable: true
          description: Units of receivedCurrency for one unit of currency.
        fee:
          type: string
          format: decimal
          nullable: true
          description: In currency.
        receivedAmount:
          type: string
          format: decimal
          nullable: true
          description: What reached the beneficiary.
        receivedCurrency:
          type: string
          nullable: true
        paidOn:
          type: string
          format: date
          nullable: true
      required:
      - amount
      - beneficiary
      - currency
      - exchangeRate
      - fee
      - id
      - kind
      - paidOn
      - receivedAmount
      - receivedCurrency
      - status
      - userId
    Form:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
          nullable: true
          description: Null once the office has deleted the template.
        template:
          allOf:
          - $ref: '#/components/schemas/AssignedTemplate'
          description: The template as it was when the form was assigned.
        kind:
          enum:
          - form
          - declaration
          type: string
          description: |-
            * `form` - form
            * `declaration` - declaration
          x-spec-enum-id: f96a777ae59632aa
        dueDate:
          type: string
          format: date
        status:
          enum:
          - assigned
          - draft
          - submitted
          - accepted
          - returned
          type: string
          description: |-
            * `assigned` - assigned
            * `draft` - draft
            * `submitted` - submitted
            * `accepted` - accepted
            * `returned` - returned
          x-spec-enum-id: 1bcfd16488e3b3ff
        revision:
          type: integer
          description: Raised by a submission and by a return, but not by a draft.
        answers:
          type: object
          additionalProperties:
            oneOf:
            - type: string
            - type: boolean
          description: By field key; an unanswered field is absent. A signature is
            an opaque marker that changes with the image, which /forms/{id}/signatures/{key}
            serves.
        signerName:
          type: string
          nullable: true
          readOnly: true
        attested:
          type: boolean
          description: Reset when the form is returned.
        signedAt:
          type: string
          format: date-time
          nullable: true
          description: Of the last submission, by the phone's clock.
        submittedAt:
          type: string
          format: date-time
          nullable: true
          description: Of the last submission.
        staffComment:
          type: string
          nullable: true
          readOnly: true
          description: Why staff returned the form. It stays through drafts, until
            the next submission.
      required:
      - answers
      - attested
      - dueDate
      - id
      - kind
      - revision
      - signedAt
      - signerName
      - staffComment
      - status
      - submittedAt
      - template
      - templateId
      - userId
    FormDraftRequest:
      type: object
      properties:
        answers:
          type: object
          additionalProperties:
            oneOf:
            - type: string
            - type: boolean
            nullable: true
          description: Replaces all answers. A bool field takes a boolean, a date
            YYYY-MM-DD, and a signature a PNG data URL of at most 200 KB, or the served
            marker to keep the stored image. Null or blank means unanswered. Errors
            are keyed answers.KEY, with code required, invalid, invalid_choice, max_length,
            unknown_field, invalid_signature or signature_too_large.
        signerName:
          type: string
          nullable: true
          default: ''
          description: Required to submit a declaration.
          maxLength: 200
        attested:
          type: boolean
          default: false
          description: Must be true to submit a declaration.
        revision:
          type: integer
          description: The revision last seen. Any other than the form's gives 409
            stale_revision.
      required:
      - answers
    FormSubmitRequest:
      type: object
      properties:
        answers:
          type: object
          additionalProperties:
            oneOf:
            - type: string
            - type: boolean
            nullable: true
          description: Replaces all answers. A bool field takes a boolean, a date
            YYYY-MM-DD, and a signature a PNG data URL of at most 200 KB, or the served
            marker to keep the stored image. Null or blank means unanswered. Errors
            are keyed answers.KEY, with code required, invalid, invalid_choice, max_length,
            unknown_field, invalid_signature or signature_too_large.
        signerName:
          type: string
          nullable: true
          default: ''
          description: Required to submit a declaration.
          maxLength: 200
        attested:
          type: boolean
          default: false
          description: Must be true to submit a declaration.
        revision:
          type: integer
          description: The revision last seen. Any other than the form's gives 409
            stale_revision.
        signedAt:
          type: string
          format: date-time
          nullable: true
          description: When the user tapped Submit, by the phone's clock.
      required:
      - answers
    HealthRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - medical_exam
          - vaccination
          - fitness
          type: string
          description: |-
            * `medical_exam` - medical_exam
            * `vaccination` - vaccination
            * `fitness` - fitness
          x-spec-enum-id: 316b1c41d7ebbebd
        title:
          type: string
          description: Such as the vaccine's name. May be empty.
        date:
          type: string
          format: date
        result:
          type: string
          description: Free text. May be empty.
        isFit:
          type: boolean
          nullable: true
          description: Null when the office gave no such outcome.
        validUntil:
          type: string
          format: date
          nullable: true
          description: The last valid day. Null if it does not expire.
      required:
      - date
      - id
      - isFit
      - kind
      - result
      - title
      - validUntil
    Hotel:
      type: object
      description: Presents columns of the parent's row as an object, which is null
        while its name is empty.
      properties:
        name:
          type: string
        phone:
          type: string
        address:
          type: string
        bookingReference:
          type: string
        checkIn:
          type: string
          format: date
          nullable: true
        checkOut:
          type: string
          format: date
          nullable: true
      required:
      - address
      - bookingReference
      - checkIn
      - checkOut
      - name
      - phone
    IntegrationAssignment:
      type: object
      description: An assignment. Each list replaces the stored one.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        userExternalId:
          type: string
          nullable: true
        vesselName:
          type: string
          maxLength: 200
        vesselType:
          type: string
          default: ''
          maxLength: 200
        rank:
          type: string
          maxLength: 200
        port:
          type: string
          maxLength: 200
        status:
          enum:
          - proposed
          - confirmed
          - joining
          - onboard
          - completed
          - cancelled
          type: string
          description: |-
            * `proposed` - Proposed
            * `confirmed` - Confirmed
            * `joining` - Joining
            * `onboard` - On board
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 5036175a37b3bef2
          default: proposed
        plannedJoin:
          type: string
          format: date
        plannedSignOff:
          type: string
          format: date
          nullable: true
        hotel:
          allOf:
          - $ref: '#/components/schemas/IntegrationHotel'
          nullable: true
        portAgent:
          allOf:
          - $ref: '#/components/schemas/IntegrationPortAgent'
          nullable: true
        readinessItems:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationReadinessItem'
        joiningSteps:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationJoiningStep'
        updates:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationAssignmentUpdate'
        travelLegs:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationTravelLeg'
      required:
      - externalId
      - id
      - plannedJoin
      - port
      - rank
      - userExternalId
      - vesselName
    IntegrationAssignmentRequest:
      type: object
      description: An assignment. Each list replaces the stored one.
      properties:
        userExternalId:
          type: string
          nullable: true
        vesselName:
          type: string
          minLength: 1
          maxLength: 200
        vesselType:
          type: string
          default: ''
          maxLength: 200
        rank:
          type: string
          minLength: 1
          maxLength: 200
        port:
          type: string
          minLength: 1
          maxLength: 200
        status:
          enum:
          - proposed
          - confirmed
          - joining
          - onboard
          - completed
          - cancelled
          type: string
          description: |-
            * `proposed` - Proposed
            * `confirmed` - Confirmed
            * `joining` - Joining
            * `onboard` - On board
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 5036175a37b3bef2
          default: proposed
        plannedJoin:
          type: string
          format: date
        plannedSignOff:
          type: string
          format: date
          nullable: true
        hotel:
          allOf:
          - $ref: '#/components/schemas/IntegrationHotelRequest'
          nullable: true
        portAgent:
          allOf:
          - $ref: '#/components/schemas/IntegrationPortAgentRequest'
          nullable: true
        readinessItems:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationReadinessItemRequest'
        joiningSteps:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationJoiningStepRequest'
        updates:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationAssignmentUpdateRequest'
        travelLegs:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationTravelLegRequest'
      required:
      - plannedJoin
      - port
      - rank
      - userExternalId
      - vesselName
    IntegrationAssignmentUpdate:
      type: object
      description: Without postedAt, a new text takes the current time.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          maxLength: 10000
        postedAt:
          type: string
          format: date-time
      required:
      - id
      - text
    IntegrationAssignmentUpdateRequest:
      type: object
      description: Without postedAt, a new text takes the current time.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 10000
        postedAt:
          type: string
          format: date-time
      required:
      - text
    IntegrationAvailability:
      type: object
      description: The date from which a crew member can join.
      properties:
        availableFrom:
          type: string
          format: date
          nullable: true
      required:
      - availableFrom
    IntegrationCompany:
      type: object
      description: The contacts and complaint procedure on the app's Help screen.
      properties:
        name:
          type: string
          readOnly: true
          description: The server's COMPANY_NAME.
        crewingName:
          type: string
          default: ''
          maxLength: 200
        crewingPhone:
          type: string
          default: ''
          maxLength: 40
        crewingEmail:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        crewingHours:
          type: string
          default: ''
          maxLength: 200
        crewingAddress:
          type: string
          default: ''
          maxLength: 10000
        emergencyName:
          type: string
          default: ''
          maxLength: 200
        emergencyPhone:
          type: string
          default: ''
          maxLength: 40
        emergencyEmail:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        complaintProcedure:
          type: string
          default: ''
          maxLength: 10000
      required:
      - name
    IntegrationCompanyDocumentRequest:
      type: object
      description: A verified document that the company holds. Files need a multipart
        body; without them the stored ones stay.
      properties:
        userExternalId:
          type: string
          nullable: true
        type:
          enum:
          - passport
          - seaman_book
          - coc
          - coe
          - medical
          - stcw_basic
          - visa
          - other
          type: string
          description: |-
            * `passport` - passport
            * `seaman_book` - seaman_book
            * `coc` - coc
            * `coe` - coe
            * `medical` - medical
            * `stcw_basic` - stcw_basic
            * `visa` - visa
            * `other` - other
          x-spec-enum-id: f580abe2852a0f1e
        status:
          enum:
          - verified
          type: string
          description: '* `verified` - verified'
          x-spec-enum-id: 891bff9afd26650b
        title:
          type: string
          nullable: true
          maxLength: 200
        note:
          type: string
          nullable: true
          maxLength: 10000
        extracted:
          $ref: '#/components/schemas/IntegrationDocumentValuesRequest'
        neverExpires:
          type: boolean
          nullable: true
          description: Defaults to whether expiryDate is null.
        replacesExternalId:
          type: string
          nullable: true
          description: The document that this one renews, which is archived.
        files:
          type: array
          items:
            type: string
            format: binary
          description: Up to 5 images (JPEG, PNG or HEIC) in page order, or 1 PDF;
            15 MB each.
      required:
      - extracted
      - type
      - userExternalId
    IntegrationCompanyRequest:
      type: object
      description: The contacts and complaint procedure on the app's Help screen.
      properties:
        crewingName:
          type: string
          default: ''
          maxLength: 200
        crewingPhone:
          type: string
          default: ''
          maxLength: 40
        crewingEmail:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        crewingHours:
          type: string
          default: ''
          maxLength: 200
        crewingAddress:
          type: string
          default: ''
          maxLength: 10000
        emergencyName:
          type: string
          default: ''
          maxLength: 200
        emergencyPhone:
          type: string
          default: ''
          maxLength: 40
        emergencyEmail:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        complaintProcedure:
          type: string
          default: ''
          maxLength: 10000
    IntegrationCorrectedValuesRequest:
      type: object
      description: An omitted value is kept.
      properties:
        number:
          type: string
          maxLength: 200
        issueDate:
          type: string
          format: date
          nullable: true
        expiryDate:
          type: string
          format: date
          nullable: true
        authority:
          type: string
          maxLength: 200
        holderName:
          type: string
          maxLength: 200
    IntegrationDocument:
      type: object
      description: A document that crew uploaded or that the company holds.
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        type:
          enum:
          - passport
          - seaman_book
          - coc
          - coe
          - medical
          - stcw_basic
          - visa
          - other
          type: string
          description: |-
            * `passport` - passport
            * `seaman_book` - seaman_book
            * `coc` - coc
            * `coe` - coe
            * `medical` - medical
            * `stcw_basic` - stcw_basic
            * `visa` - visa
            * `other` - other
          x-spec-enum-id: f580abe2852a0f1e
        status:
          enum:
          - extracting
          - review_needed
          - submitted
          - verified
          - rejected
          type: string
          description: |-
            * `extracting` - extracting
            * `review_needed` - review_needed
            * `submitted` - submitted
            * `verified` - verified
            * `rejected` - rejected
          x-spec-enum-id: 6c85fd675ba1c624
        title:
          type: string
        note:
          type: string
        fileKeys:
          type: array
          items:
            type: string
          readOnly: true
          description: One opaque key per file, which changes with its content. Download
            a file by its index here.
        mime:
          type: string
          description: image/jpeg or application/pdf; empty for a document with no
            files.
        sizeBytes:
          type: integer
          description: The total of the stored files.
        extracted:
          allOf:
          - $ref: '#/components/schemas/ExtractedValues'
          description: What was read, until the user confirms; then the confirmed
            values.
        neverExpires:
          type: boolean
        rejectReason:
          type: string
          nullable: true
          readOnly: true
          description: Null unless the status is rejected.
        replacesId:
          type: string
          format: uuid
          nullable: true
          description: The document that this one renews. It is archived when this
            one is verified.
        archivedAt:
          type: string
          format: date-time
          nullable: true
          description: If set, not counted and not flagged.
        createdAt:
          type: string
          format: date-time
        externalId:
          type: string
          nullable: true
          description: Null for a document that crew uploaded.
        userExternalId:
          type: string
          nullable: true
        replacesExternalId:
          type: string
          nullable: true
        changedFields:
          type: array
          items:
            type: string
          readOnly: true
          description: The values that the user changed from what was read.
        fileUrls:
          type: array
          items:
            type: string
          readOnly: true
          description: The path of each file, in page order.
      required:
      - archivedAt
      - changedFields
      - createdAt
      - externalId
      - extracted
      - fileKeys
      - fileUrls
      - id
      - mime
      - neverExpires
      - note
      - rejectReason
      - replacesExternalId
      - replacesId
      - sizeBytes
      - status
      - title
      - type
      - userExternalId
      - userId
    IntegrationDocumentCorrectionRequest:
      type: object
      description: An omitted value is kept.
      properties:
        type:
          enum:
          - passport
          - seaman_book
          - coc
          - coe
          - medical
          - stcw_basic
          - visa
          - other
          type: string
          description: |-
            * `passport` - passport
            * `seaman_book` - seaman_book
            * `coc` - coc
            * `coe` - coe
            * `medical` - medical
            * `stcw_basic` - stcw_basic
            * `visa` - visa
            * `other` - other
          x-spec-enum-id: f580abe2852a0f1e
        title:
          type: string
          maxLength: 200
        extracted:
          $ref: '#/components/schemas/IntegrationCorrectedValuesRequest'
        neverExpires:
          type: boolean
    IntegrationDocumentValuesRequest:
      type: object
      description: In a multipart body, send this as JSON text, or as parts named
        like extracted.number.
      properties:
        number:
          type: string
          default: ''
          maxLength: 200
        issueDate:
          type: string
          format: date
          nullable: true
        expiryDate:
          type: string
          format: date
          nullable: true
        authority:
          type: string
          default: ''
          maxLength: 200
        holderName:
          type: string
          default: ''
          maxLength: 200
    IntegrationEvent:
      type: object
      description: Once its user is erased, an event keeps its position, and its user,
        record and data are null.
      properties:
        sequence:
          type: integer
          description: Counts from 1, without gaps.
        cursor:
          type: string
        type:
          enum:
          - document.submitted
          - form.submitted
          - profile_change.submitted
          - vacancy.applied
          - availability.changed
          type: string
          description: |-
            * `document.submitted` - document.submitted
            * `form.submitted` - form.submitted
            * `profile_change.submitted` - profile_change.submitted
            * `vacancy.applied` - vacancy.applied
            * `availability.changed` - availability.changed
          x-spec-enum-id: 94062762a6eaf01f
        createdAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
          nullable: true
        userExternalId:
          type: string
          nullable: true
        recordId:
          type: string
          format: uuid
          nullable: true
          description: The id for a decision.
        data:
          allOf:
          - $ref: '#/components/schemas/IntegrationEventData'
          nullable: true
          description: The record as it was submitted.
      required:
      - createdAt
      - cursor
      - data
      - recordId
      - sequence
      - type
      - userExternalId
      - userId
    IntegrationEventData:
      oneOf:
      - $ref: '#/components/schemas/IntegrationDocument'
      - $ref: '#/components/schemas/IntegrationFormAssignment'
      - $ref: '#/components/schemas/IntegrationProfileChange'
      - $ref: '#/components/schemas/IntegrationVacancyApplication'
      - $ref: '#/components/schemas/IntegrationAvailability'
    IntegrationEventPage:
      type: object
      description: Events, oldest first.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationEvent'
        nextCursor:
          type: string
          nullable: true
          description: The next value of after. Null in an empty feed.
        hasMore:
          type: boolean
      required:
      - hasMore
      - nextCursor
      - results
    IntegrationFinanceItem:
      type: object
      description: An allotment or an advance.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        userExternalId:
          type: string
          nullable: true
        kind:
          enum:
          - allotment
          - advance
          type: string
          description: |-
            * `allotment` - Allotment
            * `advance` - Advance
          x-spec-enum-id: 1a20503a659d4ccf
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
        currency:
          type: string
          maxLength: 3
        status:
          type: string
          description: The company's own word, such as paid.
          maxLength: 200
        beneficiary:
          type: string
          default: ''
          maxLength: 200
        exchangeRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,8})?$
          nullable: true
          description: Units of the received currency for one unit of the item's currency.
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
          description: In the item's currency.
        receivedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        receivedCurrency:
          type: string
          default: ''
          maxLength: 3
        paidOn:
          type: string
          format: date
          nullable: true
      required:
      - amount
      - currency
      - externalId
      - id
      - kind
      - status
      - userExternalId
    IntegrationFinanceItemRequest:
      type: object
      description: An allotment or an advance.
      properties:
        userExternalId:
          type: string
          nullable: true
        kind:
          enum:
          - allotment
          - advance
          type: string
          description: |-
            * `allotment` - Allotment
            * `advance` - Advance
          x-spec-enum-id: 1a20503a659d4ccf
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
        currency:
          type: string
          minLength: 1
          maxLength: 3
        status:
          type: string
          minLength: 1
          description: The company's own word, such as paid.
          maxLength: 200
        beneficiary:
          type: string
          default: ''
          maxLength: 200
        exchangeRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,8})?$
          nullable: true
          description: Units of the received currency for one unit of the item's currency.
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
          description: In the item's currency.
        receivedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          nullable: true
        receivedCurrency:
          type: string
          default: ''
          maxLength: 3
        paidOn:
          type: string
          format: date
          nullable: true
      required:
      - amount
      - currency
      - kind
      - status
      - userExternalId
    IntegrationFormAssignment:
      type: object
      description: A form given to one user. Once the user has started it, only dueDate
        can change.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        userExternalId:
          type: string
          nullable: true
        templateExternalId:
          type: string
          nullable: true
        template:
          allOf:
          - $ref: '#/components/schemas/AssignedTemplate'
          readOnly: true
          description: As it was when it was assigned.
        kind:
          enum:
          - form
          - declaration
          type: string
          description: |-
            * `form` - Form
            * `declaration` - Declaration
          x-spec-enum-id: da05fb119fa9a0d8
          default: form
        dueDate:
          type: string
          format: date
        status:
          enum:
          - assigned
          - draft
          - submitted
          - accepted
          - returned
          type: string
          description: |-
            * `assigned` - Assigned
            * `draft` - Draft
            * `submitted` - Submitted
            * `accepted` - Accepted
            * `returned` - Returned
          x-spec-enum-id: 83b9797aacbfd183
          readOnly: true
        revision:
          type: integer
          readOnly: true
        answers:
          type: object
          additionalProperties:
            oneOf:
            - type: string
            - type: boolean
          readOnly: true
          description: By field key. Empty while the status is draft.
        signerName:
          type: string
          readOnly: true
        attested:
          type: boolean
          readOnly: true
        signedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        submittedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        staffComment:
          type: string
          readOnly: true
        signatureUrls:
          type: object
          additionalProperties:
            type: string
          readOnly: true
          description: By field key, the path of each signature image.
      required:
      - answers
      - attested
      - dueDate
      - externalId
      - id
      - revision
      - signatureUrls
      - signedAt
      - signerName
      - staffComment
      - status
      - submittedAt
      - template
      - templateExternalId
      - userExternalId
    IntegrationFormAssignmentRequest:
      type: object
      description: A form given to one user. Once the user has started it, only dueDate
        can change.
      properties:
        userExternalId:
          type: string
          nullable: true
        templateExternalId:
          type: string
          nullable: true
        kind:
          enum:
          - form
          - declaration
          type: string
          description: |-
            * `form` - Form
            * `declaration` - Declaration
          x-spec-enum-id: da05fb119fa9a0d8
          default: form
        dueDate:
          type: string
          format: date
      required:
      - dueDate
      - templateExternalId
      - userExternalId
    IntegrationFormReturnRequest:
      type: object
      description: The comment is shown to the user.
      properties:
        revision:
          type: integer
          nullable: true
          description: Any other than the record's gives 409 stale_revision.
        comment:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - comment
    IntegrationFormTemplate:
      type: object
      description: Replacing a template does not change the forms that are already
        assigned.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        title:
          type: string
          maxLength: 200
        fields:
          type: array
          items:
            $ref: '#/components/schemas/TemplateField'
      required:
      - externalId
      - fields
      - id
      - title
    IntegrationFormTemplateRequest:
      type: object
      description: Replacing a template does not change the forms that are already
        assigned.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        fields:
          type: array
          items:
            $ref: '#/components/schemas/TemplateFieldRequest'
      required:
      - fields
      - title
    IntegrationHealthRecord:
      type: object
      description: A medical exam, vaccination or fitness result.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        userExternalId:
          type: string
          nullable: true
        kind:
          enum:
          - medical_exam
          - vaccination
          - fitness
          type: string
          description: |-
            * `medical_exam` - Medical Exam
            * `vaccination` - Vaccination
            * `fitness` - Fitness
          x-spec-enum-id: 1e4c359c426ffc87
        title:
          type: string
          default: ''
          description: For example, the vaccine's name.
          maxLength: 200
        date:
          type: string
          format: date
        result:
          type: string
          default: ''
          maxLength: 10000
        isFit:
          type: boolean
          nullable: true
          description: The outcome of an exam or test, if it has one.
        validUntil:
          type: string
          format: date
          nullable: true
      required:
      - date
      - externalId
      - id
      - kind
      - userExternalId
    IntegrationHealthRecordRequest:
      type: object
      description: A medical exam, vaccination or fitness result.
      properties:
        userExternalId:
          type: string
          nullable: true
        kind:
          enum:
          - medical_exam
          - vaccination
          - fitness
          type: string
          description: |-
            * `medical_exam` - Medical Exam
            * `vaccination` - Vaccination
            * `fitness` - Fitness
          x-spec-enum-id: 1e4c359c426ffc87
        title:
          type: string
          default: ''
          description: For example, the vaccine's name.
          maxLength: 200
        date:
          type: string
          format: date
        result:
          type: string
          default: ''
          maxLength: 10000
        isFit:
          type: boolean
          nullable: true
          description: The outcome of an exam or test, if it has one.
        validUntil:
          type: string
          format: date
          nullable: true
      required:
      - date
      - kind
      - userExternalId
    IntegrationHotel:
      type: object
      description: The name is required with any other field.
      properties:
        name:
          type: string
          default: ''
          maxLength: 200
        phone:
          type: string
          default: ''
          maxLength: 40
        address:
          type: string
          default: ''
          maxLength: 10000
        bookingReference:
          type: string
          default: ''
          maxLength: 40
        checkIn:
          type: string
          format: date
          nullable: true
        checkOut:
          type: string
          format: date
          nullable: true
    IntegrationHotelRequest:
      type: object
      description: The name is required with any other field.
      properties:
        name:
          type: string
          default: ''
          maxLength: 200
        phone:
          type: string
          default: ''
          maxLength: 40
        address:
          type: string
          default: ''
          maxLength: 10000
        bookingReference:
          type: string
          default: ''
          maxLength: 40
        checkIn:
          type: string
          format: date
          nullable: true
        checkOut:
          type: string
          format: date
          nullable: true
    IntegrationJoiningStep:
      type: object
      description: Without updatedAt, a new or changed step takes the current time.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 200
        state:
          enum:
          - pending
          - in_progress
          - done
          - blocked
          type: string
          description: |-
            * `pending` - Pending
            * `in_progress` - In Progress
            * `done` - Done
            * `blocked` - Blocked
          x-spec-enum-id: 2733a8db5fe4eb77
          default: pending
        note:
          type: string
          default: ''
          maxLength: 10000
        updatedAt:
          type: string
          format: date-time
          description: Follows a change of the state or the note, unless it is changed
            with them.
      required:
      - id
      - name
    IntegrationJoiningStepRequest:
      type: object
      description: Without updatedAt, a new or changed step takes the current time.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        state:
          enum:
          - pending
          - in_progress
          - done
          - blocked
          type: string
          description: |-
            * `pending` - Pending
            * `in_progress` - In Progress
            * `done` - Done
            * `blocked` - Blocked
          x-spec-enum-id: 2733a8db5fe4eb77
          default: pending
        note:
          type: string
          default: ''
          maxLength: 10000
        updatedAt:
          type: string
          format: date-time
          description: Follows a change of the state or the note, unless it is changed
            with them.
      required:
      - name
    IntegrationNextOfKin:
      type: object
      description: 'Replaces the stored values: an omitted one becomes empty.'
      properties:
        name:
          type: string
          maxLength: 200
        relation:
          type: string
          maxLength: 200
        phone:
          type: string
          maxLength: 50
    IntegrationNextOfKinRequest:
      type: object
      description: 'Replaces the stored values: an omitted one becomes empty.'
      properties:
        name:
          type: string
          maxLength: 200
        relation:
          type: string
          maxLength: 200
        phone:
          type: string
          maxLength: 50
    IntegrationNotice:
      type: object
      description: Without publishedAt, a new notice is published now and a stored
        one keeps its time.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        title:
          type: string
          maxLength: 200
        body:
          type: string
          maxLength: 10000
        audience:
          enum:
          - seafarers
          - everyone
          type: string
          description: |-
            * `seafarers` - Approved seafarers
            * `everyone` - Everyone
          x-spec-enum-id: 0bbdf903e36543f8
          default: seafarers
        publishedAt:
          type: string
          format: date-time
      required:
      - body
      - externalId
      - id
      - title
    IntegrationNoticeRequest:
      type: object
      description: Without publishedAt, a new notice is published now and a stored
        one keeps its time.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 10000
        audience:
          enum:
          - seafarers
          - everyone
          type: string
          description: |-
            * `seafarers` - Approved seafarers
            * `everyone` - Everyone
          x-spec-enum-id: 0bbdf903e36543f8
          default: seafarers
        publishedAt:
          type: string
          format: date-time
      required:
      - body
      - title
    IntegrationPayslip:
      type: object
      description: Without publishedAt a payslip is a draft, which crew do not see.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        userExternalId:
          type: string
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PayslipLine'
        period:
          type: string
          description: YYYY-MM
          maxLength: 7
        currency:
          type: string
          maxLength: 3
        net:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
        publishedAt:
          type: string
          format: date-time
          nullable: true
          description: Hidden from crew while empty or future.
        vesselName:
          type: string
          default: ''
          maxLength: 200
        exchangeRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,8})?$
          nullable: true
          description: Units of the exchange currency for one unit of the payslip's
            currency.
        exchangeCurrency:
          type: string
          default: ''
          maxLength: 3
      required:
      - currency
      - externalId
      - id
      - lines
      - net
      - period
      - userExternalId
    IntegrationPayslipRequest:
      type: object
      description: Without publishedAt a payslip is a draft, which crew do not see.
      properties:
        userExternalId:
          type: string
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PayslipLineRequest'
        period:
          type: string
          minLength: 1
          description: YYYY-MM
          maxLength: 7
        currency:
          type: string
          minLength: 1
          maxLength: 3
        net:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
        publishedAt:
          type: string
          format: date-time
          nullable: true
          description: Hidden from crew while empty or future.
        vesselName:
          type: string
          default: ''
          maxLength: 200
        exchangeRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,8})?$
          nullable: true
          description: Units of the exchange currency for one unit of the payslip's
            currency.
        exchangeCurrency:
          type: string
          default: ''
          maxLength: 3
      required:
      - currency
      - lines
      - net
      - period
      - userExternalId
    IntegrationPortAgent:
      type: object
      description: The agency's name is required with any other field.
      properties:
        name:
          type: string
          default: ''
          maxLength: 200
        contactName:
          type: string
          default: ''
          maxLength: 200
        phone:
          type: string
          default: ''
          maxLength: 40
        email:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        address:
          type: string
          default: ''
          maxLength: 10000
    IntegrationPortAgentRequest:
      type: object
      description: The agency's name is required with any other field.
      properties:
        name:
          type: string
          default: ''
          maxLength: 200
        contactName:
          type: string
          default: ''
          maxLength: 200
        phone:
          type: string
          default: ''
          maxLength: 40
        email:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        address:
          type: string
          default: ''
          maxLength: 10000
    IntegrationProfileChange:
      type: object
      description: A crew member's edits. A later revision of the same id supersedes
        an earlier one.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - accepted
          - rejected
          - withdrawn
          type: string
          description: |-
            * `pending` - pending
            * `accepted` - accepted
            * `rejected` - rejected
            * `withdrawn` - withdrawn
          x-spec-enum-id: b201a2baaf818a10
        revision:
          type: integer
        changes:
          allOf:
          - $ref: '#/components/schemas/ProfileEdits'
          description: Only the values that differ from the profile.
        rejectReason:
          type: string
      required:
      - changes
      - id
      - rejectReason
      - revision
      - status
    IntegrationProfileChangeRejectionRequest:
      type: object
      description: The reason is shown to the user.
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 10000
        revision:
          type: integer
          nullable: true
          description: Any other than the record's gives 409 stale_revision.
      required:
      - reason
    IntegrationReadinessItem:
      type: object
      description: The values as sent. The app derives met from the user's documents
        if documentId or documentType is set.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 200
        met:
          type: boolean
          default: false
          description: Ignored when the item follows a document or a type.
        reason:
          type: string
          nullable: true
          default: ''
          description: Shown while the item is not met.
          maxLength: 10000
        documentId:
          type: string
          format: uuid
          nullable: true
          description: Seabag's id of a document.
        documentType:
          enum:
          - passport
          - seaman_book
          - coc
          - medical
          - stcw_basic
          - ''
          type: string
          description: |-
            * `passport` - Passport
            * `seaman_book` - Seaman's book
            * `coc` - Certificate of competency
            * `medical` - Medical certificate
            * `stcw_basic` - STCW basic training
          x-spec-enum-id: 4932a6a27859d295
          default: ''
      required:
      - id
      - label
    IntegrationReadinessItemRequest:
      type: object
      description: The values as sent. The app derives met from the user's documents
        if documentId or documentType is set.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 200
        met:
          type: boolean
          default: false
          description: Ignored when the item follows a document or a type.
        reason:
          type: string
          nullable: true
          default: ''
          description: Shown while the item is not met.
          maxLength: 10000
        documentId:
          type: string
          format: uuid
          nullable: true
          description: Seabag's id of a document.
        documentType:
          enum:
          - passport
          - seaman_book
          - coc
          - medical
          - stcw_basic
          - ''
          type: string
          description: |-
            * `passport` - Passport
            * `seaman_book` - Seaman's book
            * `coc` - Certificate of competency
            * `medical` - Medical certificate
            * `stcw_basic` - STCW basic training
          x-spec-enum-id: 4932a6a27859d295
          default: ''
      required:
      - label
    IntegrationReasonRequest:
      type: object
      description: The reason is shown to the user.
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - reason
    IntegrationRevisionRequest:
      type: object
      description: The revision that the decision is about.
      properties:
        revision:
          type: integer
          nullable: true
          description: Any other than the record's gives 409 stale_revision.
    IntegrationSeaService:
      type: object
      description: One contract served.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        userExternalId:
          type: string
          nullable: true
        vesselName:
          type: string
          maxLength: 200
        vesselType:
          type: string
          maxLength: 200
        rank:
          type: string
          maxLength: 200
        signOn:
          type: string
          format: date
        signOff:
          type: string
          format: date
          nullable: true
      required:
      - externalId
      - id
      - rank
      - signOn
      - userExternalId
      - vesselName
      - vesselType
    IntegrationSeaServiceRequest:
      type: object
      description: One contract served.
      properties:
        userExternalId:
          type: string
          nullable: true
        vesselName:
          type: string
          minLength: 1
          maxLength: 200
        vesselType:
          type: string
          minLength: 1
          maxLength: 200
        rank:
          type: string
          minLength: 1
          maxLength: 200
        signOn:
          type: string
          format: date
        signOff:
          type: string
          format: date
          nullable: true
      required:
      - rank
      - signOn
      - userExternalId
      - vesselName
      - vesselType
    IntegrationTravelLeg:
      type: object
      description: Dates and times are wall time in the IANA zone of each end, as
        printed on the ticket.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        departureTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$
        arrivalTime:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$
        mode:
          enum:
          - flight
          - train
          - bus
          - car
          - boat
          type: string
          description: |-
            * `flight` - Flight
            * `train` - Train
            * `bus` - Bus
            * `car` - Car
            * `boat` - Boat
          x-spec-enum-id: 67fd97ac62153016
          default: flight
        carrier:
          type: string
          default: ''
          maxLength: 200
        number:
          type: string
          default: ''
          maxLength: 40
        bookingReference:
          type: string
          default: ''
          maxLength: 40
        fromName:
          type: string
          maxLength: 200
        fromCode:
          type: string
          default: ''
          maxLength: 40
        toName:
          type: string
          maxLength: 200
        toCode:
          type: string
          default: ''
          maxLength: 40
        departureDate:
          type: string
          format: date
        departureTimeZone:
          type: string
          maxLength: 40
        arrivalDate:
          type: string
          format: date
          nullable: true
        arrivalTimeZone:
          type: string
          default: ''
          maxLength: 40
      required:
      - departureDate
      - departureTime
      - departureTimeZone
      - fromName
      - id
      - toName
    IntegrationTravelLegRequest:
      type: object
      description: Dates and times are wall time in the IANA zone of each end, as
        printed on the ticket.
      properties:
        departureTime:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$
        arrivalTime:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$
        mode:
          enum:
          - flight
          - train
          - bus
          - car
          - boat
          type: string
          description: |-
            * `flight` - Flight
            * `train` - Train
            * `bus` - Bus
            * `car` - Car
            * `boat` - Boat
          x-spec-enum-id: 67fd97ac62153016
          default: flight
        carrier:
          type: string
          default: ''
          maxLength: 200
        number:
          type: string
          default: ''
          maxLength: 40
        bookingReference:
          type: string
          default: ''
          maxLength: 40
        fromName:
          type: string
          minLength: 1
          maxLength: 200
        fromCode:
          type: string
          default: ''
          maxLength: 40
        toName:
          type: string
          minLength: 1
          maxLength: 200
        toCode:
          type: string
          default: ''
          maxLength: 40
        departureDate:
          type: string
          format: date
        departureTimeZone:
          type: string
          minLength: 1
          maxLength: 40
        arrivalDate:
          type: string
          format: date
          nullable: true
        arrivalTimeZone:
          type: string
          default: ''
          maxLength: 40
      required:
      - departureDate
      - departureTime
      - departureTimeZone
      - fromName
      - toName
    IntegrationUser:
      type: object
      description: A crew member's account and profile.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - applicant
          - seafarer
          type: string
          description: |-
            * `applicant` - Applicant
            * `seafarer` - Seafarer
          x-spec-enum-id: 5b3fd789fb72d1e6
          default: applicant
        approvalStatus:
          enum:
          - pending
          - approved
          - suspended
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `suspended` - Suspended
          x-spec-enum-id: d3e91e7326a8c047
          default: pending
        isInvited:
          type: boolean
          default: false
          description: Lets a pending user sign in.
        isPayslipEligible:
          type: boolean
          default: false
        isFinanceEligible:
          type: boolean
          default: false
        fullName:
          type: string
          default: ''
          maxLength: 200
        birthDate:
          type: string
          format: date
          nullable: true
        nationality:
          type: string
          default: ''
          maxLength: 200
        rank:
          type: string
          default: ''
          maxLength: 200
        phone:
          type: string
          description: Crew can edit this, so omitting it keeps the stored value.
          maxLength: 50
        address:
          type: string
          description: Crew can edit this, so omitting it keeps the stored value.
          maxLength: 10000
        nextOfKin:
          allOf:
          - $ref: '#/components/schemas/IntegrationNextOfKin'
          description: Crew can edit this, so omitting it keeps the stored value.
        availableFrom:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - availableFrom
      - email
      - externalId
      - id
    IntegrationUserRequest:
      type: object
      description: A crew member's account and profile.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - applicant
          - seafarer
          type: string
          description: |-
            * `applicant` - Applicant
            * `seafarer` - Seafarer
          x-spec-enum-id: 5b3fd789fb72d1e6
          default: applicant
        approvalStatus:
          enum:
          - pending
          - approved
          - suspended
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `suspended` - Suspended
          x-spec-enum-id: d3e91e7326a8c047
          default: pending
        isInvited:
          type: boolean
          default: false
          description: Lets a pending user sign in.
        isPayslipEligible:
          type: boolean
          default: false
        isFinanceEligible:
          type: boolean
          default: false
        fullName:
          type: string
          default: ''
          maxLength: 200
        birthDate:
          type: string
          format: date
          nullable: true
        nationality:
          type: string
          default: ''
          maxLength: 200
        rank:
          type: string
          default: ''
          maxLength: 200
        phone:
          type: string
          description: Crew can edit this, so omitting it keeps the stored value.
          maxLength: 50
        address:
          type: string
          description: Crew can edit this, so omitting it keeps the stored value.
          maxLength: 10000
        nextOfKin:
          allOf:
          - $ref: '#/components/schemas/IntegrationNextOfKinRequest'
          description: Crew can edit this, so omitting it keeps the stored value.
      required:
      - email
    IntegrationVacancy:
      type: object
      description: A position that crew can apply for.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        externalId:
          type: string
          readOnly: true
          nullable: true
          description: Null if not created by PUT.
        rank:
          type: string
          maxLength: 200
        vesselType:
          type: string
          maxLength: 200
        joinWindow:
          type: string
          maxLength: 200
        requirements:
          type: string
          default: ''
          maxLength: 10000
        closesAt:
          type: string
          format: date
          description: The first day on which applications are refused.
      required:
      - closesAt
      - externalId
      - id
      - joinWindow
      - rank
      - vesselType
    IntegrationVacancyApplication:
      type: object
      description: An application, with the vacancy as it was at that time.
      properties:
        id:
          type: string
          format: uuid
        appliedOn:
          type: string
          format: date
        vacancy:
          $ref: '#/components/schemas/IntegrationVacancy'
      required:
      - appliedOn
      - id
      - vacancy
    IntegrationVacancyRequest:
      type: object
      description: A position that crew can apply for.
      properties:
        rank:
          type: string
          minLength: 1
          maxLength: 200
        vesselType:
          type: string
          minLength: 1
          maxLength: 200
        joinWindow:
          type: string
          minLength: 1
          maxLength: 200
        requirements:
          type: string
          default: ''
          maxLength: 10000
        closesAt:
          type: string
          format: date
          description: The first day on which applications are refused.
      required:
      - closesAt
      - joinWindow
      - rank
      - vesselType
    JoiningStep:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        state:
          enum:
          - pending
          - in_progress
          - done
          - blocked
          type: string
          description: |-
            * `pending` - pending
            * `in_progress` - in_progress
            * `done` - done
            * `blocked` - blocked
          x-spec-enum-id: 07ea5506479ecebc
        note:
          type: string
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - name
      - note
      - state
      - updatedAt
    NextOfKin:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        relation:
          type: string
          maxLength: 200
        phone:
          type: string
          maxLength: 50
    NextOfKinRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        relation:
          type: string
          maxLength: 200
        phone:
          type: string
          maxLength: 50
    Notice:
      type: object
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
    PatchedProfileEditsRequest:
      type: object
      description: An absent field is unchanged. A field sent with the profile's current
        value withdraws its pending change.
      properties:
        phone:
          type: string
          description: 5 to 18 digits, with an optional +, spaces, hyphens, dots and
            parentheses; else invalid_phone.
          maxLength: 50
        address:
          type: string
          maxLength: 10000
        nextOfKin:
          allOf:
          - $ref: '#/components/schemas/NextOfKinRequest'
          description: Partial in a request; complete in a response.
        correctionNote:
          type: string
          description: Anything else that is wrong. Replaces the pending note; an
            empty string withdraws it.
          maxLength: 10000
    Payslip:
      type: object
      description: Amounts are exact decimal strings with 2 or 3 decimal places.
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        period:
          type: string
          description: YYYY-MM. A month can have several payslips.
        currency:
          type: string
          description: ISO 4217.
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PayslipLine'
        net:
          type: string
          format: decimal
          description: Earnings minus deductions. It can be negative.
        publishedAt:
          type: string
          format: date-time
        vesselName:
          type: string
          nullable: true
        exchangeRate:
          type: string
          format: decimal
          nullable: true
          description: Units of exchangeCurrency for one unit of currency.
        exchangeCurrency:
          type: string
          nullable: true
      required:
      - currency
      - exchangeCurrency
      - exchangeRate
      - id
      - lines
      - net
      - period
      - publishedAt
      - userId
      - vesselName
    PayslipLine:
      type: object
      properties:
        label:
          type: string
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          description: Positive for a deduction too; negative only for a reversal.
        kind:
          enum:
          - earning
          - deduction
          type: string
          description: |-
            * `earning` - earning
            * `deduction` - deduction
          x-spec-enum-id: b59619507cac3464
      required:
      - amount
      - kind
      - label
    PayslipLineRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,3})?$
          description: Positive for a deduction too; negative only for a reversal.
        kind:
          enum:
          - earning
          - deduction
          type: string
          description: |-
            * `earning` - earning
            * `deduction` - deduction
          x-spec-enum-id: b59619507cac3464
      required:
      - amount
      - kind
      - label
    PayslipMailRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - id
          type: string
          description: |-
            * `en` - en
            * `id` - id
          x-spec-enum-id: 1f0e4437f2cc1153
          default: en
    PayslipMailResult:
      type: object
      properties:
        email:
          type: string
          description: The user's own address, to which the PDF was sent.
      required:
      - email
    PortAgent:
      type: object
      description: Presents columns of the parent's row as an object, which is null
        while its name is empty.
      properties:
        name:
          type: string
          description: The agency.
        contactName:
          type: string
          description: The person to ask for.
        phone:
          type: string
        email:
          type: string
        address:
          type: string
      required:
      - address
      - contactName
      - email
      - name
      - phone
    Profile:
      type: object
      description: The accepted values, with the edits that await review. Text that
        the office has not supplied is empty.
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
        fullName:
          type: string
        birthDate:
          type: string
          format: date
          nullable: true
        nationality:
          type: string
        rank:
          type: string
        phone:
          type: string
        address:
          type: string
        nextOfKin:
          $ref: '#/components/schemas/NextOfKin'
        availableFrom:
          type: string
          format: date
          nullable: true
          description: Set by the user. It can be in the past.
        pendingChanges:
          allOf:
          - $ref: '#/components/schemas/ProfileEdits'
          nullable: true
          description: Only the fields that await review.
        pendingChangeId:
          type: string
          format: uuid
          nullable: true
        revision:
          type: integer
          nullable: true
          description: Of the pending change; each edit raises it.
        rejection:
          allOf:
          - $ref: '#/components/schemas/ProfileRejection'
          nullable: true
          description: The last rejection, until the next edit.
      required:
      - address
      - availableFrom
      - birthDate
      - email
      - fullName
      - nationality
      - nextOfKin
      - pendingChangeId
      - pendingChanges
      - phone
      - rank
      - rejection
      - revision
      - userId
    ProfileEdits:
      type: object
      description: An absent field is unchanged. A field sent with the profile's current
        value withdraws its pending change.
      properties:
        phone:
          type: string
          description: 5 to 18 digits, with an optional +, spaces, hyphens, dots and
            parentheses; else invalid_phone.
          maxLength: 50
        address:
          type: string
          maxLength: 10000
        nextOfKin:
          allOf:
          - $ref: '#/components/schemas/NextOfKin'
          description: Partial in a request; complete in a response.
        correctionNote:
          type: string
          description: Anything else that is wrong. Replaces the pending note; an
            empty string withdraws it.
          maxLength: 10000
    ProfileRejection:
      type: object
      properties:
        reason:
          type: string
        changes:
          allOf:
          - $ref: '#/components/schemas/ProfileEdits'
          description: The rejected values.
        rejectedAt:
          type: string
          format: date-time
      required:
      - changes
      - reason
      - rejectedAt
    ReadinessItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        met:
          type: boolean
          description: As of the company's date. It no longer holds after metUntil.
        metUntil:
          type: string
          format: date
          nullable: true
          description: The expiry date of the verified document, also if past. Null
            if there is none.
        reason:
          type: string
          nullable: true
          description: Staff's own words. Null when the item is met.
        reasonCode:
          enum:
          - missing
          - expired
          - rejected
          - needs_confirmation
          - awaiting_verification
          - null
          type: string
          x-spec-enum-id: f3e459387174d02e
          nullable: true
          description: |-
            Why the item is not met. Null when it is met, or when staff decide it and gave a reason.

            * `missing` - missing
            * `expired` - expired
            * `rejected` - rejected
            * `needs_confirmation` - needs_confirmation
            * `awaiting_verification` - awaiting_verification
        documentId:
          type: string
          format: uuid
          nullable: true
          description: The document that decides the item now.
        documentType:
          enum:
          - passport
          - seaman_book
          - coc
          - coe
          - medical
          - stcw_basic
          - visa
          - other
          - null
          type: string
          x-spec-enum-id: f580abe2852a0f1e
          nullable: true
          description: |-
            The type to upload. Null when staff decide the item.

            * `passport` - passport
            * `seaman_book` - seaman_book
            * `coc` - coc
            * `coe` - coe
            * `medical` - medical
            * `stcw_basic` - stcw_basic
            * `visa` - visa
            * `other` - other
      required:
      - documentId
      - documentType
      - id
      - label
      - met
      - metUntil
      - reason
      - reasonCode
    Reading:
      type: object
      properties:
        confidence:
          type: number
          format: double
          description: From 0 to 1.
        isUncertain:
          type: boolean
          description: The user should be asked to check the value.
        region:
          $ref: '#/components/schemas/Region'
      required:
      - confidence
      - isUncertain
      - region
    Readings:
      type: object
      description: A field that was not read is absent.
      properties:
        number:
          $ref: '#/components/schemas/Reading'
        issueDate:
          $ref: '#/components/schemas/Reading'
        expiryDate:
          $ref: '#/components/schemas/Reading'
        authority:
          $ref: '#/components/schemas/Reading'
        holderName:
          $ref: '#/components/schemas/Reading'
    Region:
      type: object
      description: A rectangle in fractions of the displayed page, from its top left
        corner.
      properties:
        pageIndex:
          type: integer
          description: The index of the image, or of the page in the PDF, from 0.
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        width:
          type: number
          format: double
        height:
          type: number
          format: double
      required:
      - height
      - pageIndex
      - width
      - x
      - y
    RequiredIf:
      type: object
      properties:
        key:
          type: string
          description: Another field of the template.
        equals:
          oneOf:
          - type: string
          - type: boolean
          description: A boolean for a bool field; otherwise a string.
      required:
      - equals
      - key
    RequiredIfRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
          description: Another field of the template.
        equals:
          oneOf:
          - type: string
          - type: boolean
          description: A boolean for a bool field; otherwise a string.
      required:
      - equals
      - key
    SeaService:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        vesselName:
          type: string
        vesselType:
          type: string
        rank:
          type: string
        signOn:
          type: string
          format: date
        signOff:
          type: string
          format: date
          nullable: true
          description: Null while the contract is open.
      required:
      - id
      - rank
      - signOff
      - signOn
      - userId
      - vesselName
      - vesselType
    SignInResult:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    TemplateField:
      type: object
      properties:
        key:
          type: string
          maxLength: 200
          pattern: ^[-a-zA-Z0-9_]+$
        type:
          enum:
          - text
          - date
          - bool
          - choice
          - signature
          type: string
          description: |-
            * `text` - text
            * `date` - date
            * `bool` - bool
            * `choice` - choice
            * `signature` - signature
          x-spec-enum-id: 1939d9c6436c2189
        label:
          type: string
          default: ''
          description: Defaults to the key.
          maxLength: 10000
        required:
          type: boolean
          default: false
        options:
          type: array
          items:
            type: string
            maxLength: 1000
          description: Empty unless type is choice.
          maxItems: 300
        requiredIf:
          allOf:
          - $ref: '#/components/schemas/RequiredIf'
          nullable: true
          description: Makes the field required while another answer has this value.
            Otherwise it is shown, and optional.
      required:
      - key
      - type
    TemplateFieldRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[-a-zA-Z0-9_]+$
        type:
          enum:
          - text
          - date
          - bool
          - choice
          - signature
          type: string
          description: |-
            * `text` - text
            * `date` - date
            * `bool` - bool
            * `choice` - choice
            * `signature` - signature
          x-spec-enum-id: 1939d9c6436c2189
        label:
          type: string
          default: ''
          description: Defaults to the key.
          maxLength: 10000
        required:
          type: boolean
          default: false
        options:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 1000
          description: Empty unless type is choice.
          maxItems: 300
        requiredIf:
          allOf:
          - $ref: '#/components/schemas/RequiredIfRequest'
          nullable: true
          description: Makes the field required while another answer has this value.
            Otherwise it is shown, and optional.
      required:
      - key
      - type
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    TravelLeg:
      type: object
      description: Dates and times are wall time at each end, to be shown without
        conversion.
      properties:
        id:
          type: string
          format: uuid
        mode:
          enum:
          - flight
          - train
          - bus
          - car
          - boat
          type: string
          description: |-
            * `flight` - flight
            * `train` - train
            * `bus` - bus
            * `car` - car
            * `boat` - boat
          x-spec-enum-id: 5105b53e1142d122
        carrier:
          type: string
        number:
          type: string
          description: The flight or service number.
        bookingReference:
          type: string
        fromName:
          type: string
        fromCode:
          type: string
          description: Such as CGK. May be empty.
        toName:
          type: string
        toCode:
          type: string
          description: Such as SIN. May be empty.
        departureDate:
          type: string
          format: date
        departureTime:
          type: string
          readOnly: true
          description: HH:MM.
        departureTimeZone:
          type: string
          description: An IANA name.
        arrivalDate:
          type: string
          format: date
          nullable: true
        arrivalTime:
          type: string
          nullable: true
          readOnly: true
          description: HH:MM. Null when the arrival is unknown.
        arrivalTimeZone:
          type: string
          description: An IANA name. Empty when the arrival is unknown.
      required:
      - arrivalDate
      - arrivalTime
      - arrivalTimeZone
      - bookingReference
      - carrier
      - departureDate
      - departureTime
      - departureTimeZone
      - fromCode
      - fromName
      - id
      - mode
      - number
      - toCode
      - toName
    Upload:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    User:
      type: object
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
    Vacancy:
      type: object
      properties:
        id:
          type: string
          format: uuid
        rank:
          type: string
        vesselType:
          type: string
        joinWindow:
          type: string
          description: Free text, such as March 2027.
        requirements:
          type: string
          description: Plain text, with line breaks.
        closesAt:
          type: string
          format: date
          description: The vacancy is open before this date, and closed on it.
        applied:
          type: boolean
          readOnly: true
        appliedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - applied
      - appliedAt
      - closesAt
      - id
      - joinWindow
      - rank
      - requirements
      - vesselType
  securitySchemes:
    crewToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    integrationKey:
      type: http
      scheme: bearer
