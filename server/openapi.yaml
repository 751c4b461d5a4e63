openapi: 3.0.3
info:
  title: Bolbol API
  version: 1.0.0
  description: >-
    Accounts, backups and course media for the Bolbol app. Every error is an Error object, and
    clients branch on its code. A request body is uncompressed JSON of at most 16 KiB, or 32 MiB for
    a backup.
tags:
  - name: account
  - name: backup
  - name: content
  - name: operations
paths:
  /auth/register:
    post:
      operationId: register
      tags: [account]
      summary: Create an account and a session.
      requestBody:
        $ref: '#/components/requestBodies/CredentialsBody'
      responses:
        '201':
          $ref: '#/components/responses/SessionCreated'
        '400':
          $ref: '#/components/responses/BadRequest'
        '409':
          description: An account has this email (`email_taken`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/RateLimited'
        default:
          $ref: '#/components/responses/OtherError'
  /auth/login:
    post:
      operationId: login
      tags: [account]
      summary: Create a session.
      requestBody:
        $ref: '#/components/requestBodies/CredentialsBody'
      responses:
        '200':
          $ref: '#/components/responses/SessionCreated'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          description: The password is wrong or the email is unknown (`invalid_credentials`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/RateLimited'
        default:
          $ref: '#/components/responses/OtherError'
  /auth/logout:
    post:
      operationId: logout
      tags: [account]
      summary: Delete the session of the token.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: The token is revoked.
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/RateLimited'
        default:
          $ref: '#/components/responses/OtherError'
  /auth/reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      summary: Mail a password reset code.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
      responses:
        '204':
          description: Accepted, whether or not the account exists.
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/RateLimited'
        default:
          $ref: '#/components/responses/OtherError'
  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [account]
      summary: Set a new password with a reset code, and delete every session of the account.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmation'
      responses:
        '204':
          description: The password is changed.
        '400':
          $ref: '#/components/responses/BadRequest'
        '429':
          $ref: '#/components/responses/RateLimited'
        default:
          $ref: '#/components/responses/OtherError'
  /account:
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account with its sessions and backup.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: The account is deleted.
        '401':
          $ref: '#/components/responses/Unauthorized'
        default:
          $ref: '#/components/responses/OtherError'
  /backup:
    put:
      operationId: uploadBackup
      tags: [backup]
      summary: Create or replace the account's backup.
      description: >-
        Creates the backup when none exists, with or without If-Match. Replaces it when If-Match
        holds its revision. Uploading the stored bytes again succeeds with any If-Match.
      security:
        - bearerAuth: []
      parameters:
        - name: If-Match
          in: header
          description: The revision to replace, in double quotes.
          schema:
            type: string
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Snapshot'
      responses:
        '200':
          description: The snapshot is stored.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupReceipt'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '412':
          description: A different backup exists, and If-Match is missing or stale.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupConflict'
        '413':
          description: The snapshot exceeds 32 MiB (`payload_too_large`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/OtherError'
    get:
      operationId: downloadBackup
      tags: [backup]
      summary: Get the account's backup.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The stored backup.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Backup'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '404':
          description: The account has no backup (`backup_not_found`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/OtherError'
  /manifest:
    get:
      operationId: getManifest
      tags: [content]
      summary: Get the published course, gzip-compressed when the client accepts that.
      parameters:
        - name: If-None-Match
          in: header
          description: The ETag of the client's cached manifest.
          schema:
            type: string
      responses:
        '200':
          description: The manifest.
          headers:
            ETag:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Manifest'
        '304':
          description: The client's cached manifest is current.
        '503':
          $ref: '#/components/responses/Unavailable'
        default:
          $ref: '#/components/responses/OtherError'
  /manifest/updates:
    get:
      operationId: subscribeToManifestUpdates
      tags: [content]
      summary: Receive the manifest version over a WebSocket.
      description: >-
        The server sends a ManifestUpdate as a text frame on connect, if a course is published, and
        after each publish. The client sends nothing.
      responses:
        '101':
          description: The connection is now a WebSocket. The schema describes each frame.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManifestUpdate'
        default:
          $ref: '#/components/responses/OtherError'
  /audio/{audioKey}:
    get:
      operationId: getAudio
      tags: [content]
      summary: Get an audio clip. The content of a key never changes.
      description: A Range header selects part of the file.
      parameters:
        - name: audioKey
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/AudioKey'
      responses:
        '200':
          $ref: '#/components/responses/AudioClip'
        '206':
          $ref: '#/components/responses/AudioClip'
        '404':
          description: No clip has this key (`not_found`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        default:
          $ref: '#/components/responses/OtherError'
  /health:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Check that the server reaches its database.
      responses:
        '200':
          description: The server is healthy.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        '503':
          $ref: '#/components/responses/Unavailable'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  headers:
    RetryAfter:
      description: Seconds until a retry can succeed.
      required: true
      schema:
        type: integer
        minimum: 1
  requestBodies:
    CredentialsBody:
      required: true
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Credentials'
  responses:
    SessionCreated:
      description: A new session.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Session'
    AudioClip:
      description: The MP3 file, or the requested range of it.
      content:
        audio/mpeg:
          schema:
            type: string
            format: binary
    BadRequest:
      description: >-
        The request is invalid (`invalid_request`, `invalid_email`, `invalid_password`,
        `invalid_reset_code` or `invalid_snapshot`).
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Unauthorized:
      description: The token is missing, invalid, expired or revoked (`unauthorized`).
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    RateLimited:
      description: A limit per email or per IP address is reached (`rate_limited`).
      headers:
        Retry-After:
          $ref: '#/components/headers/RetryAfter'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Unavailable:
      description: >-
        The database is unreachable, the server is at capacity, or no course is published
        (`unavailable`).
      headers:
        Retry-After:
          $ref: '#/components/headers/RetryAfter'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    OtherError:
      description: >-
        Another failure, such as an oversized or compressed body, an unreachable database or an
        internal error.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    ErrorCode:
      description: The machine-readable cause of an error.
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_password
        - invalid_reset_code
        - invalid_snapshot
        - invalid_credentials
        - unauthorized
        - not_found
        - backup_not_found
        - method_not_allowed
        - request_timeout
        - email_taken
        - backup_conflict
        - payload_too_large
        - unsupported_encoding
        - range_not_satisfiable
        - upgrade_required
        - rate_limited
        - internal_error
        - unavailable
    Error:
      description: A failed request.
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          description: The cause, for developers. The app shows its own text.
          type: string
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          example: ok
    Email:
      description: An address of at most 254 bytes. The server trims and lowercases it.
      type: string
    Password:
      description: At least 8 characters, and at most 72 bytes of UTF-8.
      type: string
      minLength: 8
    Credentials:
      type: object
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          $ref: '#/components/schemas/Password'
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/Email'
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          description: The 8 digits from the mail. Whitespace is ignored.
          type: string
        password:
          $ref: '#/components/schemas/Password'
    Account:
      type: object
      required: [uid, email]
      properties:
        uid:
          type: string
        email:
          $ref: '#/components/schemas/Email'
    Session:
      type: object
      required: [token, account]
      properties:
        token:
          description: The Bearer token, valid for 180 days.
          type: string
        account:
          $ref: '#/components/schemas/Account'
    Snapshot:
      description: >-
        A learner's progress. The server checks these properties and stores the bytes unchanged, so
        other properties survive.
      type: object
      x-go-type: json.RawMessage
      required:
        [schemaVersion, lessonProgress, reviewItems, reviewLogs, settings]
      additionalProperties: true
      properties:
        schemaVersion:
          type: integer
        lessonProgress:
          type: array
          items: {}
        reviewItems:
          type: array
          items: {}
        reviewLogs:
          type: array
          items: {}
        settings:
          type: object
          additionalProperties: true
    BackupReceipt:
      description: The identity of a stored backup.
      type: object
      required: [revision, lastBackupAt]
      properties:
        revision:
          description: A random UUID that changes with each write.
          type: string
        lastBackupAt:
          type: string
          format: date-time
    Backup:
      allOf:
        - $ref: '#/components/schemas/BackupReceipt'
        - type: object
          required: [snapshot]
          properties:
            snapshot:
              $ref: '#/components/schemas/Snapshot'
    BackupConflict:
      description: A `backup_conflict` error with a summary of the stored backup.
      allOf:
        - $ref: '#/components/schemas/Error'
        - $ref: '#/components/schemas/BackupReceipt'
        - type: object
          required: [lessonCount, reviewCount]
          properties:
            lessonCount:
              description: The number of lessonProgress entries with status "done".
              type: integer
            reviewCount:
              description: The number of reviewLogs entries.
              type: integer
    ManifestUpdate:
      type: object
      required: [version]
      properties:
        version:
          type: integer
    Manifest:
      description: The published course.
      type: object
      required: [version, units, lessons, words]
      properties:
        version:
          description: Increases with each publish that changes the content.
          type: integer
        units:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/Lesson'
        words:
          type: array
          items:
            $ref: '#/components/schemas/Word'
    Unit:
      type: object
      required: [id, order, title, icon, lessonIds, dialogue]
      properties:
        id:
          type: string
        order:
          description: The 1-based position in the course.
          type: integer
          minimum: 1
        title:
          type: string
        icon:
          description: A MaterialCommunityIcons name.
          type: string
        lessonIds:
          type: array
          items:
            type: string
          x-go-name: LessonIDs
        dialogue:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/Dialogue'
    Lesson:
      type: object
      required: [id, unitId, order, title, situation, outcome, wordIds, version]
      properties:
        id:
          type: string
        unitId:
          type: string
        order:
          description: The 1-based position in the whole course.
          type: integer
          minimum: 1
        title:
          type: string
        situation:
          type: string
        outcome:
          description: Completes "Congratulations, you can ___."
          type: string
        wordIds:
          type: array
          items:
            type: string
          x-go-name: WordIDs
        version:
          type: integer
    AudioKey:
      description: The first 32 hexadecimal digits of the file's SHA-256, and its extension.
      type: string
      pattern: '^[0-9a-f]{32}\.mp3$'
    StressRange:
      description: A stressed syllable, as end-exclusive UTF-16 offsets in `romanized`.
      type: object
      required: [start, end]
      properties:
        start:
          type: integer
          minimum: 0
        end:
          type: integer
          minimum: 1
    Utterance:
      description: The spelling and audio of a word, an inflected form or a dialogue line.
      type: object
      required:
        - romanized
        - arabicScript
        - stressRanges
        - audioKey
        - audioDurationMs
        - audioBytes
        - audioPeaks
        - audioSpeaker
      properties:
        romanized:
          description: The Latin spelling, in Unicode NFC.
          type: string
        arabicScript:
          type: string
        stressRanges:
          type: array
          items:
            $ref: '#/components/schemas/StressRange'
        audioKey:
          $ref: '#/components/schemas/AudioKey'
        audioDurationMs:
          type: integer
        audioBytes:
          type: integer
        audioPeaks:
          description: The waveform, as peak amplitudes of equal intervals.
          type: array
          minItems: 24
          maxItems: 24
          items:
            type: integer
            minimum: 0
            maximum: 100
        audioSpeaker:
          description: The credit for the clip.
          type: string
    Word:
      allOf:
        - $ref: '#/components/schemas/Utterance'
        - type: object
          required:
            [
              id,
              lessonId,
              english,
              context,
              formalEquivalent,
              replyWordId,
              inflectedForms,
            ]
          properties:
            id:
              type: string
            lessonId:
              type: string
            english:
              type: string
            context:
              description: A sentence on when the word is said.
              type: string
              nullable: true
            formalEquivalent:
              description: The romanized Modern Standard Arabic equivalent.
              type: string
              nullable: true
            replyWordId:
              description: The id of the word that is the set reply.
              type: string
              nullable: true
            inflectedForms:
              description: The forms for a woman or a group. The word itself is then for a man.
              type: array
              items:
                $ref: '#/components/schemas/InflectedForm'
    InflectedForm:
      allOf:
        - $ref: '#/components/schemas/Utterance'
        - type: object
          required: [dependsOn, person]
          properties:
            dependsOn:
              description: Whose gender or number selects this form.
              type: string
              enum: [listener, speaker]
            person:
              type: string
              enum: [woman, group]
    Dialogue:
      type: object
      required: [id, title, situation, roles, lines]
      properties:
        id:
          type: string
        title:
          type: string
        situation:
          type: string
        roles:
          type: array
          minItems: 2
          maxItems: 2
          items:
            type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/DialogueLine'
    DialogueLine:
      allOf:
        - $ref: '#/components/schemas/Utterance'
        - type: object
          required: [id, roleIndex, english]
          properties:
            id:
              type: string
            roleIndex:
              description: The speaker's index in the dialogue's roles.
              type: integer
              minimum: 0
              maximum: 1
            english:
              type: string
