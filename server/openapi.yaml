openapi: 3.0.3
info:
  title: TenseHop API
  version: 1.0.0
paths:
  /audio/{sha256}.mp3:
    get:
      operationId: getAudio
      description: An MP3 file, addressed by the SHA-256 of its bytes.
      parameters:
      - in: path
        name: sha256
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      tags:
      - audio
      responses:
        '200':
          content:
            audio/mpeg:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /entitlement:
    get:
      operationId: getEntitlement
      description: The install's trial or subscription status. The first request starts
        the trial.
      tags:
      - entitlement
      security:
      - installId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Liveness check, and the target of the app's reachability probe.
      tags:
      - health
      responses:
        '204':
          description: No response body
  /packs:
    get:
      operationId: listPacks
      description: The newest version of each pack.
      tags:
      - packs
      security:
      - installId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PackCatalog'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /packs/{tenseId}:
    get:
      operationId: getPack
      description: One version of a pack, or the newest when `version` is omitted.
      parameters:
      - in: path
        name: tenseId
        schema:
          type: string
          enum:
          - futureContinuous
          - futurePerfect
          - futurePerfectContinuous
          - futureSimple
          - pastContinuous
          - pastPerfect
          - pastPerfectContinuous
          - pastSimple
          - presentContinuous
          - presentPerfect
          - presentPerfectContinuous
          - presentSimple
        required: true
      - in: query
        name: version
        schema:
          type: integer
          minimum: 1
          maximum: 999999999
      tags:
      - packs
      security:
      - installId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pack'
          description: ''
        '304':
          description: If-None-Match matches the ETag.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases:
    post:
      operationId: confirmPurchase
      description: Verify a purchased or restored receipt and link its subscription
        to the install.
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - installId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /stores/apple/notifications:
    post:
      operationId: receiveAppleNotification
      description: App Store Server Notifications V2. The payload's signature authenticates
        the request.
      tags:
      - stores
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleNotificationRequest'
        required: true
      responses:
        '200':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tutor:
    get:
      operationId: getTutorQuota
      tags:
      - tutor
      security:
      - installId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quota'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: askTutor
      tags:
      - tutor
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionRequest'
        required: true
      security:
      - installId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LimitError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tutor/reports:
    post:
      operationId: reportTutorReply
      tags:
      - tutor
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - installId: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Answer:
      type: object
      properties:
        answer:
          type: string
          description: Plain text with **bold** and newlines. A line that starts with
            "> " is an example sentence.
        remaining:
          type: integer
        kind:
          $ref: '#/components/schemas/AnswerKindEnum'
        tenseId:
          type: string
          nullable: true
        verdict:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/VerdictEnum'
          - $ref: '#/components/schemas/NullEnum'
        followUps:
          type: array
          items:
            type: string
        sourceId:
          type: string
      required:
      - answer
      - followUps
      - kind
      - remaining
      - sourceId
      - tenseId
      - verdict
    AnswerKindEnum:
      enum:
      - grammar
      - redirect
      - support
      - unknown
      type: string
      description: |-
        * `grammar` - grammar
        * `redirect` - redirect
        * `support` - support
        * `unknown` - unknown
    AppleNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
      required:
      - signedPayload
    AudioFile:
      type: object
      properties:
        url:
          type: string
          description: Absolute, or relative to the API's address.
        sizeBytes:
          type: integer
        sha256:
          type: string
      required:
      - sha256
      - sizeBytes
      - url
    BilingualText:
      type: object
      properties:
        textEn:
          type: string
        textZh:
          type: string
      required:
      - textEn
      - textZh
    CommonMistake:
      type: object
      properties:
        wrong:
          type: string
        right:
          type: string
        explanationEn:
          type: string
        explanationZh:
          type: string
      required:
      - explanationEn
      - explanationZh
      - right
      - wrong
    Entitlement:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/StatusEnum'
        plan:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PlanEnum'
          - $ref: '#/components/schemas/NullEnum'
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: When the subscription's access ends or ended. Null without
            a subscription.
        willRenew:
          type: boolean
        trialEndsAt:
          type: string
          format: date-time
        serverTime:
          type: string
          format: date-time
      required:
      - expiresAt
      - plan
      - serverTime
      - status
      - trialEndsAt
      - willRenew
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
      required:
      - code
      - detail
    ExampleSentence:
      type: object
      properties:
        text:
          type: string
        translationZh:
          type: string
        audioUrl:
          type: string
        words:
          type: array
          items:
            $ref: '#/components/schemas/TimedWord'
        id:
          type: string
        tenseId:
          $ref: '#/components/schemas/TenseIdEnum'
        order:
          type: integer
        illustration:
          type: string
          description: A key of the pack's `illustrations`.
      required:
      - audioUrl
      - id
      - illustration
      - order
      - tenseId
      - text
      - translationZh
      - words
    FormEnum:
      enum:
      - statement
      - negative
      - question
      type: string
      description: |-
        * `statement` - statement
        * `negative` - negative
        * `question` - question
    IrregularVerb:
      type: object
      properties:
        base:
          type: string
        past:
          type: array
          items:
            type: string
        pastParticiple:
          type: array
          items:
            type: string
        meaningZh:
          type: string
        audioUrl:
          type: string
      required:
      - audioUrl
      - base
      - meaningZh
      - past
      - pastParticiple
    LangEnum:
      enum:
      - en
      - zh-Hant
      type: string
      description: |-
        * `en` - en
        * `zh-Hant` - zh-Hant
    LimitError:
      type: object
      description: '`remaining` and `resetsAt` are present when `code` is daily_limit_reached.'
      properties:
        code:
          type: string
        detail:
          type: string
        remaining:
          type: integer
        resetsAt:
          type: string
          format: date-time
      required:
      - code
      - detail
    MarkedWord:
      type: object
      properties:
        text:
          type: string
        role:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RoleEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - role
      - text
    Mistake:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/MistakeKindEnum'
        messageEn:
          type: string
        messageZh:
          type: string
      required:
      - kind
      - messageEn
      - messageZh
    MistakeKindEnum:
      enum:
      - agreement
      - unmarkedPast
      - regularizedIrregular
      - doubleMarking
      - missingAuxiliary
      - wrongAuxiliary
      - wrongVerbForm
      - spelling
      - wordOrder
      - negation
      - wrongTense
      type: string
      description: |-
        * `agreement` - agreement
        * `unmarkedPast` - unmarkedPast
        * `regularizedIrregular` - regularizedIrregular
        * `doubleMarking` - doubleMarking
        * `missingAuxiliary` - missingAuxiliary
        * `wrongAuxiliary` - wrongAuxiliary
        * `wrongVerbForm` - wrongVerbForm
        * `spelling` - spelling
        * `wordOrder` - wordOrder
        * `negation` - negation
        * `wrongTense` - wrongTense
    NullEnum:
      enum:
      - null
    Pack:
      type: object
      properties:
        tenseId:
          $ref: '#/components/schemas/TenseIdEnum'
        explanationEn:
          type: string
        explanationZh:
          type: string
        patterns:
          type: array
          items:
            $ref: '#/components/schemas/Pattern'
        bePatterns:
          type: array
          items:
            $ref: '#/components/schemas/Pattern'
          description: For the main verb be. Empty except in presentSimple and pastSimple.
        version:
          type: integer
        sizeBytes:
          type: integer
        explanationAudioUrl:
          type: string
        pattern:
          type: string
        signalWords:
          type: array
          items:
            $ref: '#/components/schemas/BilingualText'
        commonMistake:
          $ref: '#/components/schemas/CommonMistake'
        sentences:
          type: array
          items:
            $ref: '#/components/schemas/ExampleSentence'
        questions:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        scenes:
          type: array
          items:
            $ref: '#/components/schemas/SceneSentence'
        irregularVerbs:
          type: array
          items:
            $ref: '#/components/schemas/IrregularVerb'
        contrastTenses:
          type: array
          items:
            $ref: '#/components/schemas/TenseSummary'
        illustrations:
          type: object
          additionalProperties:
            type: string
          description: SVG documents by name.
        audioFiles:
          type: array
          items:
            $ref: '#/components/schemas/AudioFile'
      required:
      - audioFiles
      - bePatterns
      - commonMistake
      - contrastTenses
      - explanationAudioUrl
      - explanationEn
      - explanationZh
      - illustrations
      - irregularVerbs
      - pattern
      - patterns
      - questions
      - scenes
      - sentences
      - signalWords
      - sizeBytes
      - tenseId
      - version
    PackCatalog:
      type: object
      properties:
        packs:
          type: array
          items:
            $ref: '#/components/schemas/PackSummary'
      required:
      - packs
    PackSummary:
      type: object
      properties:
        tenseId:
          $ref: '#/components/schemas/TenseIdEnum'
        version:
          type: integer
        sizeBytes:
          type: integer
      required:
      - sizeBytes
      - tenseId
      - version
    Pattern:
      type: object
      properties:
        form:
          $ref: '#/components/schemas/FormEnum'
        parts:
          type: array
          items:
            $ref: '#/components/schemas/PatternPart'
        example:
          type: array
          items:
            $ref: '#/components/schemas/MarkedWord'
      required:
      - example
      - form
      - parts
    PatternPart:
      type: object
      properties:
        textEn:
          type: string
        textZh:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
      required:
      - role
      - textEn
      - textZh
    PlanEnum:
      enum:
      - monthly
      - yearly
      type: string
      description: |-
        * `monthly` - monthly
        * `yearly` - yearly
    PurchaseRequest:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/StoreEnum'
        receipt:
          type: string
          minLength: 1
          description: Apple's signed transaction or Google's token.
      required:
      - receipt
      - store
    PurchaseResult:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/StatusEnum'
        plan:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PlanEnum'
          - $ref: '#/components/schemas/NullEnum'
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: When the subscription's access ends or ended. Null without
            a subscription.
        willRenew:
          type: boolean
        trialEndsAt:
          type: string
          format: date-time
        serverTime:
          type: string
          format: date-time
        purchaseStatus:
          allOf:
          - $ref: '#/components/schemas/PurchaseStatusEnum'
          description: |-
            The state of the submitted receipt's subscription.

            * `active` - active
            * `pending` - pending
            * `inactive` - inactive
      required:
      - expiresAt
      - plan
      - purchaseStatus
      - serverTime
      - status
      - trialEndsAt
      - willRenew
    PurchaseStatusEnum:
      enum:
      - active
      - pending
      - inactive
      type: string
      description: |-
        * `active` - active
        * `pending` - pending
        * `inactive` - inactive
    Question:
      type: object
      properties:
        id:
          type: string
          description: Stable across versions.
        tenseId:
          $ref: '#/components/schemas/TenseIdEnum'
        level:
          type: integer
        type:
          $ref: '#/components/schemas/QuestionTypeEnum'
        prompt:
          type: string
          description: Contains ___ for the blank.
        hint:
          type: string
        tenseIds:
          type: array
          items:
            $ref: '#/components/schemas/TenseIdEnum'
          description: Named by a blank's instruction.
        answerTenseId:
          $ref: '#/components/schemas/TenseIdEnum'
        usesBePatterns:
          type: boolean
          description: The answer follows its tense's `bePatterns`.
        options:
          type: array
          items:
            type: string
        wordBank:
          type: array
          items:
            type: string
        answers:
          type: array
          items:
            type: string
          description: The first one is the answer to display.
        explanation:
          type: string
        explanationZh:
          type: string
        audioUrl:
          type: string
        mistakes:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/Mistake'
          description: Keyed by normalized wrong answer.
      required:
      - answerTenseId
      - answers
      - audioUrl
      - explanation
      - explanationZh
      - hint
      - id
      - level
      - mistakes
      - options
      - prompt
      - tenseId
      - tenseIds
      - type
      - usesBePatterns
      - wordBank
    QuestionRequest:
      type: object
      properties:
        question:
          type: string
          minLength: 1
          maxLength: 300
        lang:
          $ref: '#/components/schemas/LangEnum'
      required:
      - lang
      - question
    QuestionTypeEnum:
      enum:
      - choice
      - blank
      type: string
      description: |-
        * `choice` - choice
        * `blank` - blank
    Quota:
      type: object
      properties:
        remaining:
          type: integer
        resetsAt:
          type: string
          format: date-time
      required:
      - remaining
      - resetsAt
    ReasonEnum:
      enum:
      - wrong
      - unsafe
      - confusing
      type: string
      description: |-
        * `wrong` - wrong
        * `unsafe` - unsafe
        * `confusing` - confusing
    ReportRequest:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        sourceId:
          type: string
          minLength: 1
      required:
      - reason
      - sourceId
    RoleEnum:
      enum:
      - subject
      - auxiliary
      - verb
      type: string
      description: |-
        * `subject` - subject
        * `auxiliary` - auxiliary
        * `verb` - verb
    SceneSentence:
      type: object
      properties:
        text:
          type: string
        translationZh:
          type: string
        audioUrl:
          type: string
        words:
          type: array
          items:
            $ref: '#/components/schemas/TimedWord'
        sceneId:
          type: string
        form:
          $ref: '#/components/schemas/FormEnum'
      required:
      - audioUrl
      - form
      - sceneId
      - text
      - translationZh
      - words
    StatusEnum:
      enum:
      - trial
      - active
      - expired
      type: string
      description: |-
        * `trial` - trial
        * `active` - active
        * `expired` - expired
    StoreEnum:
      enum:
      - apple
      - google
      type: string
      description: |-
        * `apple` - apple
        * `google` - google
    TenseIdEnum:
      enum:
      - presentSimple
      - presentContinuous
      - pastSimple
      - futureSimple
      - pastContinuous
      - presentPerfect
      - presentPerfectContinuous
      - pastPerfect
      - futureContinuous
      - futurePerfect
      - pastPerfectContinuous
      - futurePerfectContinuous
      type: string
      description: |-
        * `presentSimple` - presentSimple
        * `presentContinuous` - presentContinuous
        * `pastSimple` - pastSimple
        * `futureSimple` - futureSimple
        * `pastContinuous` - pastContinuous
        * `presentPerfect` - presentPerfect
        * `presentPerfectContinuous` - presentPerfectContinuous
        * `pastPerfect` - pastPerfect
        * `futureContinuous` - futureContinuous
        * `futurePerfect` - futurePerfect
        * `pastPerfectContinuous` - pastPerfectContinuous
        * `futurePerfectContinuous` - futurePerfectContinuous
    TenseSummary:
      type: object
      properties:
        tenseId:
          $ref: '#/components/schemas/TenseIdEnum'
        explanationEn:
          type: string
        explanationZh:
          type: string
        patterns:
          type: array
          items:
            $ref: '#/components/schemas/Pattern'
        bePatterns:
          type: array
          items:
            $ref: '#/components/schemas/Pattern'
          description: For the main verb be. Empty except in presentSimple and pastSimple.
      required:
      - bePatterns
      - explanationEn
      - explanationZh
      - patterns
      - tenseId
    TimedWord:
      type: object
      properties:
        text:
          type: string
        role:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RoleEnum'
          - $ref: '#/components/schemas/NullEnum'
        startMs:
          type: integer
        endMs:
          type: integer
      required:
      - endMs
      - role
      - startMs
      - text
    VerdictEnum:
      enum:
      - correct
      - incorrect
      type: string
      description: |-
        * `correct` - correct
        * `incorrect` - incorrect
  securitySchemes:
    installId:
      type: apiKey
      in: header
      name: X-Install-Id
