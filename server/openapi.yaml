openapi: 3.0.3
info:
  title: Daymark API
  version: 1.1.0
  description: >-
    Every response has an `X-Server-Time` header in Unix milliseconds. Devices
    make record ids, and repeating a request is harmless. `updatedAt` in a
    request is the time of the edit on the server's clock; a future value is
    clamped. A write to a deleted record answers 410.
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that PostgreSQL and Redis answer
      security: []
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/link:
    post:
      operationId: sendSignInLink
      tags: [auth]
      summary: Mail a sign-in link and code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInLinkRequest' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/open:
    get:
      operationId: openSignInLink
      tags: [auth]
      summary: Show the page that opens the app; consumes nothing
      security: []
      parameters:
        - name: token
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200':
          description: A page that links to the app.
          content:
            'text/html':
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignIn
      tags: [auth]
      summary: Exchange a link token, or an email and code, for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [auth]
      summary: Exchange an Apple identity token for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignIn' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the current session
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/socket-token:
    post:
      operationId: createSocketToken
      tags: [auth]
      summary: Issue a short-lived token that only opens a socket
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SocketToken' }
        default: { $ref: '#/components/responses/Failure' }
  /sessions:
    get:
      operationId: listSessions
      tags: [account]
      summary: List the signed-in devices
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeSession
      tags: [account]
      summary: Sign a device out
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getUser
      tags: [account]
      summary: Read the account
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateUser
      tags: [account]
      summary: Change account settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteUser
      tags: [account]
      summary: Delete the account with every row and file
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /usage:
    get:
      operationId: getUsage
      tags: [account]
      summary: Read this month's usage and limits
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Usage' }
        default: { $ref: '#/components/responses/Failure' }
  /billing/verify:
    post:
      operationId: verifyReceipt
      tags: [billing]
      summary: Verify a store receipt and set the plan
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /billing/apple-notifications:
    post:
      operationId: receiveAppleNotification
      tags: [billing]
      summary: Receive an App Store Server Notification V2
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleNotification' }
      responses:
        '200': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /changes:
    get:
      operationId: getChanges
      tags: [sync]
      summary: Read the records changed after a cursor
      description: >-
        Without `cursor`, starts at the beginning. A page never splits one
        transaction, so it may exceed `limit` (500 when absent). Answers 409
        `cursor_reset` when the cursor is ahead of the database or older than a
        restore.
      parameters:
        - name: cursor
          in: query
          schema: { type: string, maxLength: 100 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 1000 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Changes' }
        default: { $ref: '#/components/responses/Failure' }
  /notes:
    get:
      operationId: listNotes
      tags: [notes]
      summary: List notes, newest first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - name: before
          in: query
          schema: { type: string, format: date }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Failure' }
  /notes/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getNote
      tags: [notes]
      summary: Read a note
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveNote
      tags: [notes]
      summary: Create a note or merge an edit into it
      description: >-
        `id` is the version 5 UUID of `date` in the namespace of the user's id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteEdit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Failure' }
  /notes/{id}/process:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: processNote
      tags: [notes]
      summary: Queue extraction of a note
      responses:
        '202':
          description: Accepted; the result arrives by sync.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Failure' }
  /tasks:
    get:
      operationId: listTasks
      tags: [tasks]
      summary: List tasks in id order
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: createTask
      tags: [tasks]
      summary: Create a task; an existing id changes nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewTask' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateTask
      tags: [tasks]
      summary: Change the given fields, last write wins for each
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TaskPatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteTask
      tags: [tasks]
      summary: Delete a task; extraction does not recreate it
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreTask
      tags: [tasks]
      summary: Undo the deletion of a task
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Failure' }
  /entities:
    get:
      operationId: listEntities
      tags: [entities]
      summary: List entities in id order
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Entity' }
        default: { $ref: '#/components/responses/Failure' }
  /entities/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: createEntity
      tags: [entities]
      summary: Create an entity
      description: >-
        When an entity of that kind and name exists, returns it with `id` added
        to its `mergedIds`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewEntity' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entity' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateEntity
      tags: [entities]
      summary: Change the given fields; a rename keeps the old name as an alias
      description: A merged id means its survivor.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntityPatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entity' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteEntity
      tags: [entities]
      summary: Delete an entity and its mentions, and unlink its tasks
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /entities/{id}/merge:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: mergeEntity
      tags: [entities]
      summary: Merge this entity into another and return the survivor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntityMerge' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entity' }
        default: { $ref: '#/components/responses/Failure' }
  /entities/{id}/mentions:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMentions
      tags: [entities]
      summary: List an entity's mentions in id order
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Mention' }
        default: { $ref: '#/components/responses/Failure' }
  /meetings:
    get:
      operationId: listMeetings
      tags: [meetings]
      summary: List meetings in id order
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Meeting' }
        default: { $ref: '#/components/responses/Failure' }
  /meetings/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: createMeeting
      tags: [meetings]
      summary: Create a meeting; an existing id changes nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMeeting' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Meeting' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateMeeting
      tags: [meetings]
      summary: Change the given fields, last write wins for each
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeetingPatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Meeting' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteMeeting
      tags: [meetings]
      summary: Delete a meeting with its audio, transcript and mentions
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /meetings/{id}/notes:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveMeetingNotes
      tags: [meetings]
      summary: Merge an edit into a meeting's notes
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RichTextEdit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Meeting' }
        default: { $ref: '#/components/responses/Failure' }
  /meetings/{id}/audio:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: uploadMeetingAudio
      tags: [meetings]
      summary: Upload the recording and queue its transcription
      description: >-
        Repeating the upload changes nothing. Answers 402 when the month's
        minutes were used before the meeting began.
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '202':
          description: Accepted; the result arrives by sync.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Meeting' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: getMeetingAudio
      tags: [meetings]
      summary: Read the recording; supports Range
      responses:
        '200':
          description: The recording.
          content:
            'audio/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            'audio/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /meetings/{id}/process:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: processMeeting
      tags: [meetings]
      summary: Queue a meeting again
      responses:
        '202':
          description: Accepted; the result arrives by sync.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Meeting' }
        default: { $ref: '#/components/responses/Failure' }
  /documents:
    get:
      operationId: listDocuments
      tags: [documents]
      summary: List documents in id order
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Failure' }
  /documents/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: createDocument
      tags: [documents]
      summary: Create a document; an existing id changes nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewDocument' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateDocument
      tags: [documents]
      summary: Change the given fields, last write wins for each
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentPatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteDocument
      tags: [documents]
      summary: Delete a document with its file, strokes and mentions
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /documents/{id}/file:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: uploadDocumentFile
      tags: [documents]
      summary: Upload the file and queue the reading of its text
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '202':
          description: Accepted; the result arrives by sync.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: getDocumentFile
      tags: [documents]
      summary: Read the file
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /documents/{id}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getDocumentThumbnail
      tags: [documents]
      summary: Read the thumbnail
      responses:
        '200':
          description: The thumbnail.
          content:
            'image/jpeg':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /documents/{id}/process:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: processDocument
      tags: [documents]
      summary: Queue a document again
      responses:
        '202':
          description: Accepted; the result arrives by sync.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Failure' }
  /documents/{id}/strokes:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: changeStrokes
      tags: [documents]
      summary: Add and remove strokes of a canvas
      description: >-
        A removed stroke id stays removed; undoing an erase adds the stroke
        under a new id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StrokeChange' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /digests:
    get:
      operationId: listDigests
      tags: [digests]
      summary: List digests in id order
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Digest' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createDigest
      tags: [digests]
      summary: Queue a digest of 1 to 92 days
      description: >-
        Repeating an id is not counted again, and queues a failed digest again.
        Answers 402 at the month's limit.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewDigest' }
      responses:
        '202':
          description: Accepted; the result arrives by sync.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Digest' }
        default: { $ref: '#/components/responses/Failure' }
  /digests/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteDigest
      tags: [digests]
      summary: Delete a digest
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /pomodoro:
    get:
      operationId: getPomodoro
      tags: [pomodoro]
      summary: Read the shared timer
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pomodoro' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: setPomodoro
      tags: [pomodoro]
      summary: Set the shared timer, as the socket event does; last write wins
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Pomodoro' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pomodoro' }
        default: { $ref: '#/components/responses/Failure' }
  /export:
    get:
      operationId: exportWorkspace
      tags: [archive]
      summary: Download the workspace
      responses:
        '200':
          description: Markdown, JSON and the original files.
          content:
            'application/zip':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /imports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: importNotes
      tags: [archive]
      summary: Upload a zip of Markdown daily notes and queue its import
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '202':
          description: Accepted; the result arrives by sync.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Import' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Limit:
      name: limit
      in: query
      description: 50 when absent.
      schema: { type: integer, minimum: 1, maximum: 200 }
    After:
      name: after
      in: query
      description: The last id of the previous page.
      schema: { type: string, format: uuid }
  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      type: string
      description:
        By status - 400 invalid_request, invalid_code, invalid_receipt; 401
        unauthorized; 402 limit_reached; 404 not_found; 409 conflict,
        cursor_reset; 410 deleted; 413 too_large; 415 unsupported_file; 429
        rate_limited; 500 internal; 503 unavailable; 507 storage_full.
      enum:
        [
          invalid_request,
          unauthorized,
          invalid_code,
          limit_reached,
          not_found,
          deleted,
          conflict,
          cursor_reset,
          too_large,
          unsupported_file,
          invalid_receipt,
          rate_limited,
          storage_full,
          unavailable,
          internal,
        ]
    LimitKind:
      type: string
      enum: [meetingMinutes, digests]
    Error:
      type: object
      required: [code, message, requestId]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        requestId: { type: string }
        limit: { $ref: '#/components/schemas/LimitKind' }
        isAccountDeleted:
          type: boolean
          description: 'True in a 401 for a token whose account was deleted.'
    SignInLinkRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
    SignInVerification:
      type: object
      description: >-
        Either `token`, or `email` with `code`.
      properties:
        token: { type: string, maxLength: 200 }
        email: { type: string, minLength: 3, maxLength: 254 }
        code: { type: string, maxLength: 20 }
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: 'An IANA time zone.'
        deviceName: { type: string, minLength: 1, maxLength: 100 }
    AppleSignIn:
      type: object
      required: [identityToken, authorizationCode, nonce]
      properties:
        identityToken: { type: string, minLength: 1, maxLength: 8192 }
        authorizationCode: { type: string, minLength: 1, maxLength: 1024 }
        nonce:
          type: string
          minLength: 1
          maxLength: 200
          description: 'The value before hashing.'
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: 'An IANA time zone.'
        deviceName: { type: string, minLength: 1, maxLength: 100 }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SocketToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Session:
      type: object
      required: [id, deviceName, createdAt, lastSeenAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
    Plan:
      type: string
      enum: [free, pro, unlimited]
    User:
      type: object
      required:
        [id, email, plan, planExpiresAt, biometricLock, timeZone, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        plan: { $ref: '#/components/schemas/Plan' }
        planExpiresAt: { type: string, format: date-time, nullable: true }
        biometricLock: { type: boolean }
        timeZone: { type: string }
        createdAt: { type: string, format: date-time }
    UserPatch:
      type: object
      properties:
        biometricLock: { type: boolean }
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: 'An IANA time zone.'
    Usage:
      type: object
      description: >-
        A null limit means no cap.
      required:
        [month, meetingMinutes, digests, meetingMinuteLimit, digestLimit]
      properties:
        month:
          type: string
          description: "YYYY-MM in the user's time zone."
        meetingMinutes: { type: integer }
        digests: { type: integer }
        meetingMinuteLimit: { type: integer, nullable: true }
        digestLimit: { type: integer, nullable: true }
    Store:
      type: string
      enum: [apple, google]
    Receipt:
      type: object
      required: [store, receipt]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        receipt:
          type: string
          minLength: 1
          maxLength: 32768
          description: "Apple's signed transaction or Google's purchase token."
    AppleNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, minLength: 1, maxLength: 131072 }
    RecordType:
      type: string
      enum:
        [
          notes,
          tasks,
          entities,
          mentions,
          meetings,
          transcripts,
          documents,
          strokes,
          digests,
          imports,
        ]
    Deletion:
      type: object
      required: [type, id]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string, format: uuid }
    Changes:
      type: object
      description: >-
        A record is in its list or in `deletions`, never both. `user`, `usage`
        and `pomodoro` are always current.
      required:
        [
          cursor,
          hasMore,
          progress,
          user,
          usage,
          pomodoro,
          notes,
          tasks,
          entities,
          mentions,
          meetings,
          transcripts,
          documents,
          strokes,
          digests,
          imports,
          deletions,
        ]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        progress:
          type: number
          description: 'Fraction of the history that the cursor covers, 0 to 1.'
        user: { $ref: '#/components/schemas/User' }
        usage: { $ref: '#/components/schemas/Usage' }
        pomodoro: { $ref: '#/components/schemas/Pomodoro' }
        notes:
          type: array
          items: { $ref: '#/components/schemas/Note' }
        tasks:
          type: array
          items: { $ref: '#/components/schemas/Task' }
        entities:
          type: array
          items: { $ref: '#/components/schemas/Entity' }
        mentions:
          type: array
          items: { $ref: '#/components/schemas/Mention' }
        meetings:
          type: array
          items: { $ref: '#/components/schemas/Meeting' }
        transcripts:
          type: array
          items: { $ref: '#/components/schemas/Transcript' }
        documents:
          type: array
          items: { $ref: '#/components/schemas/Document' }
        strokes:
          type: array
          items: { $ref: '#/components/schemas/Stroke' }
        digests:
          type: array
          items: { $ref: '#/components/schemas/Digest' }
        imports:
          type: array
          items: { $ref: '#/components/schemas/Import' }
        deletions:
          type: array
          items: { $ref: '#/components/schemas/Deletion' }
    ProcessState:
      type: string
      enum: [idle, pending, done, failed]
    Note:
      type: object
      required: [id, date, contentHtml, updatedAt, processedAt, processState]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        contentHtml: { type: string }
        updatedAt: { type: string, format: date-time }
        processedAt: { type: string, format: date-time, nullable: true }
        processState: { $ref: '#/components/schemas/ProcessState' }
    RichTextEdit:
      type: object
      required: [contentHtml, baseHtml, updatedAt, writerId, sequence]
      properties:
        contentHtml: { type: string, maxLength: 1000000 }
        baseHtml:
          type: string
          maxLength: 1000000
          description: 'The HTML that the edit started from.'
        updatedAt: { type: string, format: date-time }
        writerId:
          type: string
          format: uuid
          description: 'Identifies the outbox that sends the edit.'
        sequence:
          type: integer
          format: int64
          minimum: 1
          description:
            'Increases with each edit of a writer; one already applied is
            ignored.'
    NoteEdit:
      type: object
      description: >-
        A RichTextEdit with the date of the note.
      required: [date, contentHtml, baseHtml, updatedAt, writerId, sequence]
      properties:
        date: { type: string, format: date }
        contentHtml: { type: string, maxLength: 1000000 }
        baseHtml:
          type: string
          maxLength: 1000000
          description: 'The HTML that the edit started from.'
        updatedAt: { type: string, format: date-time }
        writerId:
          type: string
          format: uuid
          description: 'Identifies the outbox that sends the edit.'
        sequence:
          type: integer
          format: int64
          minimum: 1
          description:
            'Increases with each edit of a writer; one already applied is
            ignored.'
    Urgency:
      type: string
      enum: [low, normal, high]
    TaskStatus:
      type: string
      enum: [open, done]
    SourceType:
      type: string
      enum: [note, meeting, document, manual]
    Task:
      type: object
      required:
        [
          id,
          title,
          dueDate,
          urgency,
          projectId,
          personIds,
          status,
          completedAt,
          sourceType,
          sourceId,
          sourceDate,
          sourceBlockId,
          sourceOffsetMs,
          sourceText,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        dueDate: { type: string, format: date, nullable: true }
        urgency: { $ref: '#/components/schemas/Urgency' }
        projectId: { type: string, format: uuid, nullable: true }
        personIds: { type: array, items: { type: string, format: uuid } }
        status: { $ref: '#/components/schemas/TaskStatus' }
        completedAt: { type: string, format: date-time, nullable: true }
        sourceType: { $ref: '#/components/schemas/SourceType' }
        sourceId: { type: string, format: uuid, nullable: true }
        sourceDate:
          type: string
          format: date
          nullable: true
          description: 'The calendar date of the source.'
        sourceBlockId: { type: string, nullable: true }
        sourceOffsetMs: { type: integer, nullable: true }
        sourceText:
          type: string
          nullable: true
          description: 'The sentence that the task came from.'
        createdAt: { type: string, format: date-time }
    NewTask:
      type: object
      required: [title, updatedAt]
      properties:
        title: { type: string, minLength: 1, maxLength: 500 }
        dueDate: { type: string, format: date, nullable: true }
        urgency: { $ref: '#/components/schemas/Urgency' }
        projectId: { type: string, format: uuid, nullable: true }
        personIds:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        readDateFromTitleOn:
          type: string
          format: date
          description: >-
            The day on which the title was typed. Without a `dueDate`, the one
            date that the title names, counted from that day, becomes it.
    TaskPatch:
      type: object
      description: >-
        Completing a task sets `completedAt` to `updatedAt`. A merged entity id
        resolves to its survivor; a deleted or unknown one is dropped.
      required: [updatedAt]
      properties:
        title: { type: string, minLength: 1, maxLength: 500 }
        dueDate: { type: string, format: date, nullable: true }
        urgency: { $ref: '#/components/schemas/Urgency' }
        projectId: { type: string, format: uuid, nullable: true }
        personIds:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TaskStatus' }
        updatedAt: { type: string, format: date-time }
    EntityKind:
      type: string
      enum: [person, project, organization]
    Entity:
      type: object
      required: [id, kind, name, aliases, mergedIds, distinctIds, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/EntityKind' }
        name: { type: string }
        aliases: { type: array, items: { type: string } }
        mergedIds:
          type: array
          items: { type: string, format: uuid }
          description: 'Former ids that now mean this entity.'
        distinctIds:
          type: array
          items: { type: string, format: uuid }
          description: 'Entities that the user said are not duplicates of this one.'
        createdAt: { type: string, format: date-time }
    NewEntity:
      type: object
      required: [kind, name, updatedAt]
      properties:
        kind: { $ref: '#/components/schemas/EntityKind' }
        name: { type: string, minLength: 1, maxLength: 200 }
        updatedAt: { type: string, format: date-time }
    EntityPatch:
      type: object
      required: [updatedAt]
      properties:
        kind: { $ref: '#/components/schemas/EntityKind' }
        name: { type: string, minLength: 1, maxLength: 200 }
        aliases:
          type: array
          maxItems: 200
          items: { type: string, minLength: 1, maxLength: 200 }
        baseAliases:
          type: array
          maxItems: 1000
          items: { type: string, maxLength: 200 }
          description: >-
            The aliases that the edit started from; the stored ones when absent.
            Only the differences between them and `aliases` are applied.
        distinctIds:
          type: array
          maxItems: 200
          items: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
    EntityMerge:
      type: object
      required: [targetId]
      properties:
        targetId: { type: string, format: uuid }
    Mention:
      type: object
      required:
        [
          id,
          entityId,
          sourceType,
          sourceId,
          sourceDate,
          sourceBlockId,
          sourceOffsetMs,
          matchedText,
          snippet,
          occurredAt,
        ]
      properties:
        id: { type: string, format: uuid }
        entityId: { type: string, format: uuid }
        sourceType: { $ref: '#/components/schemas/SourceType' }
        sourceId: { type: string, format: uuid }
        sourceDate: { type: string, format: date }
        sourceBlockId: { type: string, nullable: true }
        sourceOffsetMs: { type: integer, nullable: true }
        matchedText: { type: string }
        snippet: { type: string }
        occurredAt: { type: string, format: date-time }
    MeetingStatus:
      type: string
      enum: [recording, uploading, processing, ready, failed]
    MeetingFailure:
      type: string
      enum: [not_audio, too_long, engine_unavailable, processing_error]
    MeetingPoint:
      type: object
      description: >-
        A statement with its evidence, either an offset in the audio or a block
        of the notes.
      required: [text, offsetMs, blockId]
      properties:
        text: { type: string }
        offsetMs: { type: integer, nullable: true }
        blockId: { type: string, nullable: true }
    MeetingTopic:
      type: object
      required: [title, points]
      properties:
        title: { type: string }
        points:
          type: array
          items: { $ref: '#/components/schemas/MeetingPoint' }
    Meeting:
      type: object
      description: >-
        A ready meeting without speech has `hasSpeech` false and no transcript
        segments.
      required:
        [
          id,
          title,
          startedAt,
          durationSec,
          status,
          progress,
          hasAudio,
          hasSpeech,
          summary,
          agreements,
          notesHtml,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        startedAt: { type: string, format: date-time }
        durationSec: { type: integer }
        status: { $ref: '#/components/schemas/MeetingStatus' }
        failure: { $ref: '#/components/schemas/MeetingFailure' }
        progress:
          type: number
          description: 'Fraction transcribed, 0 to 1.'
        hasAudio: { type: boolean }
        hasSpeech: { type: boolean }
        summary:
          type: array
          items: { $ref: '#/components/schemas/MeetingTopic' }
        agreements:
          type: array
          items: { $ref: '#/components/schemas/MeetingPoint' }
        notesHtml: { type: string }
    NewMeeting:
      type: object
      required: [title, startedAt, updatedAt]
      properties:
        title: { type: string, minLength: 1, maxLength: 500 }
        startedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    MeetingPatch:
      type: object
      description: >-
        `durationSec` reports the end of the recording and moves the status from
        recording to uploading; the measured duration replaces it.
      required: [updatedAt]
      properties:
        title: { type: string, minLength: 1, maxLength: 500 }
        durationSec: { type: integer, minimum: 0, maximum: 1000000 }
        updatedAt: { type: string, format: date-time }
    TranscriptSegment:
      type: object
      required: [startMs, endMs, text]
      properties:
        startMs: { type: integer }
        endMs: { type: integer }
        text: { type: string }
    Transcript:
      type: object
      required: [id, segments]
      properties:
        id:
          type: string
          format: uuid
          description: 'The id of the meeting.'
        segments:
          type: array
          items: { $ref: '#/components/schemas/TranscriptSegment' }
    DocumentKind:
      type: string
      enum: [photo, shared, canvas]
    DocumentFailure:
      type: string
      description: Why the text of the file was not read. The file is kept.
      enum:
        [
          unsupported_type,
          unreadable,
          too_many_pages,
          too_many_pixels,
          processing_error,
        ]
    DocumentFile:
      type: object
      required: [name, mimeType, byteCount, hasThumbnail]
      properties:
        name: { type: string }
        mimeType: { type: string }
        byteCount: { type: integer, format: int64 }
        hasThumbnail: { type: boolean }
    Document:
      type: object
      required: [id, title, kind, text, processState, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        kind: { $ref: '#/components/schemas/DocumentKind' }
        text: { type: string }
        file: { $ref: '#/components/schemas/DocumentFile' }
        processState: { $ref: '#/components/schemas/ProcessState' }
        failure: { $ref: '#/components/schemas/DocumentFailure' }
        createdAt: { type: string, format: date-time }
    NewDocument:
      type: object
      required: [title, kind, updatedAt]
      properties:
        title: { type: string, minLength: 1, maxLength: 500 }
        kind: { $ref: '#/components/schemas/DocumentKind' }
        text: { type: string, maxLength: 500000 }
        updatedAt: { type: string, format: date-time }
    DocumentPatch:
      type: object
      required: [updatedAt]
      properties:
        title: { type: string, minLength: 1, maxLength: 500 }
        text: { type: string, maxLength: 500000 }
        baseText:
          type: string
          maxLength: 500000
          description: >-
            The text that the edit started from; the stored one when absent.
            Stored lines that it lacks, such as those read from the file, stay
            below `text`.
        updatedAt: { type: string, format: date-time }
    StrokeTool:
      type: string
      enum: [pen, highlighter]
    StrokeColor:
      type: string
      description: A palette name, so that a stroke follows the theme.
      enum: [ink, blue, green, red, amber]
    NewStroke:
      type: object
      required: [id, tool, color, width, points, createdAt]
      properties:
        id: { type: string, format: uuid }
        tool: { $ref: '#/components/schemas/StrokeTool' }
        color: { $ref: '#/components/schemas/StrokeColor' }
        width: { type: number, minimum: 0.1, maximum: 200 }
        points:
          type: array
          maxItems: 15000
          items: { type: number, minimum: -1000000, maximum: 1000000 }
          description: 'Consecutive x, y and pressure triples.'
        createdAt: { type: string, format: date-time }
    Stroke:
      type: object
      required: [id, documentId, tool, color, width, points, createdAt]
      properties:
        id: { type: string, format: uuid }
        documentId: { type: string, format: uuid }
        tool: { $ref: '#/components/schemas/StrokeTool' }
        color: { $ref: '#/components/schemas/StrokeColor' }
        width: { type: number, minimum: 0.1, maximum: 200 }
        points:
          type: array
          maxItems: 15000
          items: { type: number, minimum: -1000000, maximum: 1000000 }
          description: 'Consecutive x, y and pressure triples.'
        createdAt: { type: string, format: date-time }
    StrokeChange:
      type: object
      required: [added, removedIds]
      properties:
        added:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/NewStroke' }
        removedIds:
          type: array
          maxItems: 5000
          items: { type: string, format: uuid }
    NewDigest:
      type: object
      required: [id, from, to]
      properties:
        id: { type: string, format: uuid }
        from: { type: string, format: date }
        to: { type: string, format: date }
    DigestDay:
      type: object
      required: [date, noteCount, doneCount, meetingCount]
      properties:
        date: { type: string, format: date }
        noteCount: { type: integer }
        doneCount: { type: integer }
        meetingCount: { type: integer }
    DigestTask:
      type: object
      required: [id, title, date]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        date:
          type: string
          format: date
          nullable: true
          description: 'The completion date of a done task, or the due date of an open one.'
    DigestMeeting:
      type: object
      required: [id, title, date, durationSec, agreements]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        date: { type: string, format: date }
        durationSec: { type: integer }
        agreements:
          type: array
          items: { $ref: '#/components/schemas/MeetingPoint' }
    DigestEntity:
      type: object
      required: [id, kind, name, mentionCount]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/EntityKind' }
        name: { type: string }
        mentionCount: { type: integer }
    DigestBody:
      type: object
      description: >-
        The counts cover the whole range; a list may be shorter than its count.
      required:
        [
          noteCount,
          doneCount,
          meetingCount,
          openCount,
          days,
          doneTasks,
          meetings,
          keyEntities,
          openTasks,
        ]
      properties:
        noteCount: { type: integer }
        doneCount: { type: integer }
        meetingCount: { type: integer }
        openCount: { type: integer }
        days:
          type: array
          items: { $ref: '#/components/schemas/DigestDay' }
        doneTasks:
          type: array
          items: { $ref: '#/components/schemas/DigestTask' }
        meetings:
          type: array
          items: { $ref: '#/components/schemas/DigestMeeting' }
        keyEntities:
          type: array
          items: { $ref: '#/components/schemas/DigestEntity' }
        openTasks:
          type: array
          items: { $ref: '#/components/schemas/DigestTask' }
    Digest:
      type: object
      required: [id, from, to, processState, createdAt]
      properties:
        id: { type: string, format: uuid }
        from: { type: string, format: date }
        to: { type: string, format: date }
        processState: { $ref: '#/components/schemas/ProcessState' }
        body: { $ref: '#/components/schemas/DigestBody' }
        createdAt: { type: string, format: date-time }
    PomodoroPhase:
      type: string
      enum: [work, break, idle]
    Pomodoro:
      type: object
      description: >-
        Also the payload of the `pomodoro:set` socket event. A running timer has
        `endsAt`; a paused one has `pausedRemainingSec`.
      required: [phase, endsAt, pausedRemainingSec, updatedAt]
      properties:
        phase: { $ref: '#/components/schemas/PomodoroPhase' }
        endsAt: { type: string, format: date-time, nullable: true }
        pausedRemainingSec:
          type: integer
          minimum: 0
          maximum: 1500
          nullable: true
        updatedAt: { type: string, format: date-time }
    SkipReason:
      type: string
      enum:
        [
          not_daily_note,
          note_exists,
          duplicate_date,
          empty,
          too_large,
          not_text,
        ]
    SkippedFile:
      type: object
      required: [path, reason]
      properties:
        path: { type: string }
        reason: { $ref: '#/components/schemas/SkipReason' }
    Import:
      type: object
      description: >-
        `skippedFiles` lists at most 1,000 of `skippedCount`.
      required:
        [
          id,
          processState,
          totalCount,
          importedCount,
          skippedCount,
          skippedFiles,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        processState: { $ref: '#/components/schemas/ProcessState' }
        totalCount: { type: integer }
        importedCount: { type: integer }
        skippedCount: { type: integer }
        skippedFiles:
          type: array
          items: { $ref: '#/components/schemas/SkippedFile' }
        createdAt: { type: string, format: date-time }
