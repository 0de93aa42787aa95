openapi: 3.0.3
info:
  title: Leselicht API
  version: 1.0.0
  description: >-
    The API between the Leselicht app and its server. Clients ignore unknown fields.
    A new enum value is a breaking change. Every error is an `Error` whose `message`
    is German text for the member.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      responses:
        '200': { $ref: '#/components/responses/StatusResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers 200 once the database is reachable and the search index has caught up, else 503.
      responses:
        '200': { $ref: '#/components/responses/StatusResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /library:
    get:
      operationId: getLibrary
      summary: Describes the library.
      responses:
        '200':
          description: The library.
          content: { application/json: { schema: { $ref: '#/components/schemas/Library' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /catalog/search:
    get:
      operationId: searchCatalog
      summary: Returns one page of 20 titles. A blank `q` lists every title that passes the filters.
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/SearchType' } }
        - { name: format, in: query, schema: { $ref: '#/components/schemas/MediaFormat' } }
        - { name: branch, in: query, description: A branch id., schema: { type: string } }
        - name: available
          in: query
          description: With `branch`, means available at that branch.
          schema: { type: boolean }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/SortOrder' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: A page of results.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /catalog/suggestions:
    get:
      operationId: listSuggestions
      summary: Completes a partly typed query.
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/SearchType' } }
      responses:
        '200':
          description: At most eight suggestions.
          content: { application/json: { schema: { $ref: '#/components/schemas/SuggestionList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /catalog/new-titles:
    get:
      operationId: listNewTitles
      summary: Lists titles by the date on which the library acquired them, newest first.
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: A page of 20 titles.
          content: { application/json: { schema: { $ref: '#/components/schemas/TitlePage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /catalog/availability:
    get:
      operationId: listAvailability
      summary: Returns the availability of several titles.
      parameters:
        - name: titleIds
          in: query
          required: true
          explode: false
          schema: { type: array, maxItems: 1000, items: { type: string } }
      responses:
        '200':
          description: The availability of each title that is in the catalog.
          content:
            application/json: { schema: { $ref: '#/components/schemas/AvailabilityList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /catalog/titles/{id}:
    get:
      operationId: getTitle
      summary: Returns a title and its copies.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The title.
          content: { application/json: { schema: { $ref: '#/components/schemas/TitleWithCopies' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /catalog/titles/{id}/cover:
    get:
      operationId: getCover
      summary: Returns the resized cover image, or 404.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The image.
          headers:
            ETag: { required: true, schema: { type: string } }
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        '304':
          description: The image has not changed.
          headers:
            ETag: { required: true, schema: { type: string } }
            Cache-Control: { required: true, schema: { type: string } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /catalog/titles/{id}/fee:
    get:
      operationId: getReservationFee
      summary: >-
        Quotes the reservation fee, for the member if a token is sent. An invalid token is 401.
        An unknown fee is the error `fee_unknown`.
      security: [{}, { session: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/CopyId'
      responses:
        '200':
          description: The quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeeQuote' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/login:
    post:
      operationId: createSession
      summary: >-
        Signs a member in. 401 `invalid_credentials` or `password_expired`, 403 `card_blocked`,
        429 `too_many_attempts` with `Retry-After`, 503 `ils_unavailable`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200':
          description: The session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/logout:
    post:
      operationId: deleteSession
      summary: Revokes the token.
      security: [{ session: [] }]
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /account/profile:
    get:
      operationId: getProfile
      summary: Returns the member's name and card state.
      security: [{ session: [] }]
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/loans:
    get:
      operationId: listLoans
      summary: Lists all open loans by due date.
      security: [{ session: [] }]
      parameters:
        - name: knownLoanIds
          in: query
          description: The loans in the client's cache. Closed ones come back in `returnedLoanIds`.
          explode: false
          schema: { type: array, maxItems: 500, items: { type: string } }
      responses:
        '200':
          description: The loans.
          content: { application/json: { schema: { $ref: '#/components/schemas/LoanList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/loan-history:
    get:
      operationId: listLoanHistory
      summary: Lists returned loans, 20 a page and newest first, as far as the library system keeps them.
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: A page of the history.
          content: { application/json: { schema: { $ref: '#/components/schemas/LoanHistoryPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/renew:
    post:
      operationId: renewLoans
      summary: >-
        Renews loans. With `expectedLoans` the request is safe to repeat. A loan that is not in it
        is renewed only free of charge, and once in five minutes.
      security: [{ session: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RenewalRequest' } } }
      responses:
        '200':
          description: One result for each loan.
          content:
            application/json: { schema: { $ref: '#/components/schemas/RenewalResultList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/pickup-branches:
    get:
      operationId: listPickupBranches
      summary: Lists the branches at which the member may collect a title.
      security: [{ session: [] }]
      parameters:
        - { name: titleId, in: query, required: true, schema: { type: string } }
        - $ref: '#/components/parameters/CopyId'
      responses:
        '200':
          description: The branches.
          content:
            application/json: { schema: { $ref: '#/components/schemas/PickupBranchList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/reservations:
    get:
      operationId: listReservations
      summary: Lists open reservations.
      security: [{ session: [] }]
      responses:
        '200':
          description: The reservations.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReservationList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: placeReservation
      summary: >-
        Places a reservation, or returns the one that the member already has.
        409 `fee_changed` if the fee differs from `expectedFee`. Without `expectedFee`,
        a fee above the standard fee is refused.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReservationRequest' } }
      responses:
        '200': { $ref: '#/components/responses/ReservationResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/reservations/{id}:
    delete:
      operationId: cancelReservation
      summary: Cancels a reservation that is still queued.
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The reservation is cancelled. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/reservations/{id}/pause:
    put:
      operationId: pauseReservation
      summary: Pauses a queued reservation until a date.
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PauseRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/ReservationResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: resumeReservation
      summary: Resumes a paused reservation.
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/ReservationResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/fees:
    get:
      operationId: listFees
      summary: Lists open fees and credits.
      security: [{ session: [] }]
      responses:
        '200':
          description: The fees.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeeList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: A missing, expired or revoked token is 401 `session_expired`.
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string } }
    CopyId: { name: copyId, in: query, schema: { type: string } }
    Page: { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 100 } }
  responses:
    ErrorResponse:
      description: A refusal (4xx) or an outage (5xx).
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    StatusResponse:
      description: The server's status.
      content: { application/json: { schema: { $ref: '#/components/schemas/ServerStatus' } } }
    ReservationResponse:
      description: The reservation.
      content: { application/json: { schema: { $ref: '#/components/schemas/ReservationReply' } } }
  schemas:
    Money:
      type: string
      description: Euros with two decimals. A credit is negative.
      pattern: '^-?\d+\.\d{2}$'
    LocalDate:
      type: string
      description: A calendar date in the library's time zone.
      pattern: '^\d{4}-\d{2}-\d{2}$'
    LocalTime: { type: string, pattern: '^\d{2}:\d{2}$' }
    MediaFormat:
      type: string
      enum: [book, ebook, audiobook, dvd, game, magazine, music_cd, other]
    SearchType:
      type: string
      description: '`title` includes series.'
      enum: [all, title, author, subject, isbn]
    SortOrder: { type: string, enum: [relevance, newest, title] }
    CopyStatus: { type: string, enum: [available, on_loan, reserved, in_transit, not_lendable] }
    AvailabilityStatus:
      type: string
      description: '`online` is a digital title; `no_copies` is a physical title without a copy.'
      enum: [available, on_loan, reserved, in_transit, not_lendable, online, no_copies]
    ReservationStatus: { type: string, enum: [waiting, ready_for_pickup, cancelled, expired] }
    BarcodeSymbology: { type: string, enum: [code39, code128, codabar] }

    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: >-
            An open set. In use: invalid_request, limit_exceeded, body_too_large, not_found,
            not_supported, invalid_credentials, password_expired, session_expired, card_blocked,
            too_many_attempts, too_many_requests, refused, fee_changed, fee_unknown,
            ils_unavailable, unavailable, internal.
        message: { type: string }
    ServerStatus:
      type: object
      required: [status]
      properties:
        status: { type: string }

    Library:
      type: object
      required:
        [name, timeZone, portalUrl, branches, links, passwordHint, paymentNote, barcode, capabilities]
      properties:
        name: { type: string }
        timeZone: { type: string, description: An IANA time zone name. }
        portalUrl: { type: string, nullable: true }
        branches: { type: array, items: { $ref: '#/components/schemas/Branch' } }
        links: { $ref: '#/components/schemas/LibraryLinks' }
        passwordHint: { type: string, nullable: true }
        paymentNote: { type: string, nullable: true }
        barcode: { $ref: '#/components/schemas/BarcodeSettings' }
        capabilities: { $ref: '#/components/schemas/Capabilities' }
    LibraryLinks:
      type: object
      required: [imprintUrl, privacyUrl, accessibilityUrl, passwordResetUrl]
      properties:
        imprintUrl: { type: string, nullable: true }
        privacyUrl: { type: string, nullable: true }
        accessibilityUrl: { type: string, nullable: true }
        passwordResetUrl: { type: string, nullable: true }
    BarcodeSettings:
      type: object
      required: [symbology, startCharacter, stopCharacter]
      properties:
        symbology: { $ref: '#/components/schemas/BarcodeSymbology' }
        startCharacter: { type: string, description: 'A to D; used by Codabar only.' }
        stopCharacter: { type: string, description: 'A to D; used by Codabar only.' }
    Capabilities:
      type: object
      description: Optional features that both the connector and the library support.
      required: [openingHours, reservationPause, loanHistory]
      properties:
        openingHours: { type: boolean }
        reservationPause: { type: boolean }
        loanHistory: { type: boolean }
    Branch:
      type: object
      required: [id, name, address, phone, email, openingHours, closingDays]
      properties:
        id: { type: string }
        name: { type: string }
        address: { type: string, nullable: true, description: Lines separated by line feeds. }
        phone: { type: string, nullable: true }
        email: { type: string, nullable: true }
        openingHours: { type: array, items: { $ref: '#/components/schemas/OpeningPeriod' } }
        closingDays: { type: array, items: { $ref: '#/components/schemas/ClosingPeriod' } }
    OpeningPeriod:
      type: object
      description: A weekday can have several periods.
      required: [weekday, opens, closes]
      properties:
        weekday: { type: integer, minimum: 1, maximum: 7, description: 1 is Monday. }
        opens: { $ref: '#/components/schemas/LocalTime' }
        closes: { $ref: '#/components/schemas/LocalTime' }
    ClosingPeriod:
      type: object
      required: [firstDate, lastDate, reason]
      properties:
        firstDate: { $ref: '#/components/schemas/LocalDate' }
        lastDate: { $ref: '#/components/schemas/LocalDate' }
        reason: { type: string, nullable: true }

    Availability:
      type: object
      description: The best status among a title's copies, at the filtered branch if there is one.
      required: [status, availableCount, copyCount, nextDueDate]
      properties:
        status: { $ref: '#/components/schemas/AvailabilityStatus' }
        availableCount: { type: integer }
        copyCount: { type: integer }
        nextDueDate: { $ref: '#/components/schemas/NullableDate' }
    NullableDate:
      type: string
      nullable: true
      pattern: '^\d{4}-\d{2}-\d{2}$'
    NullableMoney:
      type: string
      nullable: true
      pattern: '^-?\d+\.\d{2}$'
    CatalogTitle:
      type: object
      required:
        - id
        - title
        - subtitle
        - authors
        - format
        - year
        - isbn
        - coverUrl
        - isDigital
        - portalUrl
        - reservable
        - reservationFee
        - availability
      properties:
        id: { type: string }
        title: { type: string, description: Includes the number and name of a volume. }
        subtitle: { type: string, nullable: true }
        authors: { type: array, items: { type: string } }
        format: { $ref: '#/components/schemas/MediaFormat' }
        year: { type: integer, nullable: true }
        isbn: { type: string, nullable: true }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        isDigital: { type: boolean }
        portalUrl: { type: string, nullable: true }
        reservable: { type: boolean }
        reservationFee:
          description: The standard fee, for orientation. Only the fee route gives a binding quote.
          allOf: [{ $ref: '#/components/schemas/NullableMoney' }]
        availability: { $ref: '#/components/schemas/Availability' }
        details: { $ref: '#/components/schemas/TitleDetails' }
    CoverUrl:
      type: string
      nullable: true
      description: A path on this server, such as `/catalog/titles/7/cover`. It can answer 404.
    TitleDetails:
      type: object
      description: Sent by the title route only.
      required:
        [people, isbns, publisher, edition, extent, language, series, subjects, summary, audience]
      properties:
        people: { type: array, items: { $ref: '#/components/schemas/Person' } }
        isbns: { type: array, items: { type: string } }
        publisher: { type: string, nullable: true }
        edition: { type: string, nullable: true }
        extent: { type: string, nullable: true }
        language: { type: string, nullable: true, description: The German name of the language. }
        series: { type: array, items: { $ref: '#/components/schemas/Series' } }
        subjects: { type: array, items: { type: string } }
        summary: { type: string, nullable: true }
        audience: { type: string, nullable: true }
    Person:
      type: object
      required: [name, role]
      properties:
        name: { type: string }
        role: { type: string, nullable: true, description: A German label such as "Übersetzung". }
    Series:
      type: object
      required: [name, volume]
      properties:
        name: { type: string }
        volume: { type: string, nullable: true }
    Copy:
      type: object
      required: [titleId, copyId, branch, branchName, shelfMark, volume, status, dueDate, reservable]
      properties:
        titleId: { type: string }
        copyId: { type: string }
        branch: { type: string, description: A branch id. }
        branchName: { type: string }
        shelfMark: { type: string }
        volume: { type: string, nullable: true, description: The issue or volume of this copy. }
        status: { $ref: '#/components/schemas/CopyStatus' }
        dueDate: { $ref: '#/components/schemas/NullableDate' }
        reservable: { type: boolean, description: Whether a reservation may name this copy. }
    TitleWithCopies:
      type: object
      required: [title, copies, copiesLive, copiesUpdatedAt, requiresCopyId]
      properties:
        title: { $ref: '#/components/schemas/CatalogTitle' }
        copies: { type: array, items: { $ref: '#/components/schemas/Copy' } }
        copiesLive: { type: boolean, description: False if the copies come from the mirror. }
        copiesUpdatedAt: { type: string, format: date-time }
        requiresCopyId:
          type: boolean
          description: True if the copies are different issues or volumes.
    TitlePage:
      type: object
      required: [titles, hasMore]
      properties:
        titles: { type: array, items: { $ref: '#/components/schemas/CatalogTitle' } }
        hasMore: { type: boolean }
    SearchPage:
      type: object
      required: [titles, hasMore, totalCount, formatCounts, correctedQuery]
      properties:
        titles: { type: array, items: { $ref: '#/components/schemas/CatalogTitle' } }
        hasMore: { type: boolean }
        totalCount: { type: integer }
        formatCounts:
          type: array
          description: Hits by format, with every filter applied except `format`. Zero counts are omitted.
          items: { $ref: '#/components/schemas/FormatCount' }
        correctedQuery:
          type: string
          nullable: true
          description: The query that was run instead of `q`, which had no hits.
    FormatCount:
      type: object
      required: [format, count]
      properties:
        format: { $ref: '#/components/schemas/MediaFormat' }
        count: { type: integer }
    SuggestionList:
      type: object
      required: [suggestions]
      properties:
        suggestions: { type: array, items: { $ref: '#/components/schemas/Suggestion' } }
    Suggestion:
      type: object
      required: [text, type]
      properties:
        text: { type: string }
        type: { $ref: '#/components/schemas/SearchType' }
    AvailabilityList:
      type: object
      required: [titles, missingTitleIds]
      properties:
        titles: { type: array, items: { $ref: '#/components/schemas/TitleAvailability' } }
        missingTitleIds:
          type: array
          description: The requested titles that are not in the catalog.
          items: { type: string }
    TitleAvailability:
      type: object
      required: [titleId, availability, shelfLocations]
      properties:
        titleId: { type: string }
        availability: { $ref: '#/components/schemas/Availability' }
        shelfLocations:
          type: array
          description: Where the available copies stand.
          items: { $ref: '#/components/schemas/ShelfLocation' }
    ShelfLocation:
      type: object
      required: [branch, shelfMark]
      properties:
        branch: { type: string, description: A branch id. }
        shelfMark: { type: string }
    FeeQuote:
      type: object
      required: [fee, chargedOnPickup]
      properties:
        fee: { $ref: '#/components/schemas/Money' }
        chargedOnPickup:
          type: boolean
          description: False means charged on placement, and not refunded on cancellation.

    Credentials:
      type: object
      required: [cardNumber, password]
      properties:
        cardNumber: { type: string, description: 4 to 20 letters or digits after trimming. }
        password: { type: string, minLength: 1, maxLength: 256 }
    Session:
      type: object
      required: [sessionToken, expiresAt, displayName]
      properties:
        sessionToken: { type: string }
        expiresAt: { type: string, format: date-time }
        displayName: { type: string }
    Profile:
      type: object
      required: [displayName, cardNumber, expiryDate, expired, homeBranch]
      properties:
        displayName: { type: string }
        cardNumber: { type: string, description: As the library system spells it. }
        expiryDate: { $ref: '#/components/schemas/NullableDate' }
        expired: { type: boolean }
        homeBranch: { type: string, description: A branch id. }

    Loan:
      type: object
      required:
        - id
        - titleId
        - title
        - authors
        - coverUrl
        - format
        - loanDate
        - dueDate
        - renewalsUsed
        - renewalsMax
        - renewable
        - notRenewableReason
        - reservedByOthers
        - renewalFee
      properties:
        id: { type: string }
        titleId: { type: string }
        title: { type: string }
        authors: { type: array, items: { type: string } }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        format: { $ref: '#/components/schemas/MediaFormat' }
        loanDate: { $ref: '#/components/schemas/LocalDate' }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
        renewalsUsed: { type: integer }
        renewalsMax: { type: integer, nullable: true }
        renewable: { type: boolean }
        notRenewableReason: { type: string, nullable: true }
        reservedByOthers:
          type: boolean
          description: True if another member's reservation prevents a renewal.
        renewalFee: { $ref: '#/components/schemas/Money' }
    LoanList:
      type: object
      required: [loans, error, returnedLoanIds]
      properties:
        loans: { type: array, items: { $ref: '#/components/schemas/Loan' } }
        error:
          type: boolean
          description: True if the library system's list contradicts itself.
        returnedLoanIds: { type: array, items: { type: string } }
    PastLoan:
      type: object
      required: [id, titleId, title, authors, coverUrl, format, loanDate, returnDate]
      properties:
        id: { type: string }
        titleId: { type: string, nullable: true, description: Null if the title left the catalog. }
        title: { type: string }
        authors: { type: array, items: { type: string } }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        format: { $ref: '#/components/schemas/MediaFormat' }
        loanDate: { $ref: '#/components/schemas/LocalDate' }
        returnDate: { $ref: '#/components/schemas/LocalDate' }
    LoanHistoryPage:
      type: object
      required: [loans, hasMore, historyKept]
      properties:
        loans: { type: array, items: { $ref: '#/components/schemas/PastLoan' } }
        hasMore: { type: boolean }
        historyKept:
          type: boolean
          description: False if the member's privacy setting keeps no history.
    RenewalRequest:
      type: object
      required: [loanIds]
      properties:
        loanIds: { type: array, minItems: 1, maxItems: 200, items: { type: string } }
        expectedLoans:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/ExpectedLoan' }
    ExpectedLoan:
      type: object
      description: A loan as the member saw it before confirming.
      required: [id, renewalsUsed, renewalFee]
      properties:
        id: { type: string }
        renewalsUsed: { type: integer }
        renewalFee: { $ref: '#/components/schemas/Money' }
    RenewalResultList:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/RenewalResult' } }
    RenewalResult:
      type: object
      description: Has `dueDate` and `renewalsUsed` if `ok`, else `reason`.
      required: [id, ok]
      properties:
        id: { type: string }
        ok: { type: boolean }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
        renewalsUsed: { type: integer }
        reason: { type: string }

    Reservation:
      type: object
      required:
        - id
        - titleId
        - title
        - authors
        - coverUrl
        - format
        - pickupBranch
        - pickupBranchName
        - createdAt
        - queuePosition
        - status
        - inTransit
        - pickupDeadline
        - fee
        - feeCharged
        - cancellable
        - pausable
        - paused
        - pausedUntil
      properties:
        id: { type: string }
        titleId: { type: string }
        title: { type: string }
        authors: { type: array, items: { type: string } }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        format: { $ref: '#/components/schemas/MediaFormat' }
        pickupBranch: { type: string, description: A branch id. }
        pickupBranchName: { type: string }
        createdAt: { type: string, format: date-time }
        queuePosition: { type: integer, nullable: true }
        status: { $ref: '#/components/schemas/ReservationStatus' }
        inTransit: { type: boolean, description: True while a copy is on its way to the hold shelf. }
        pickupDeadline: { $ref: '#/components/schemas/NullableDate' }
        fee:
          description: Null where it is unknown, as for a reservation made at the desk.
          allOf: [{ $ref: '#/components/schemas/NullableMoney' }]
        feeCharged:
          type: boolean
          description: True if a fee has been or may have been charged. Cancelling does not refund it.
        cancellable: { type: boolean }
        pausable: { type: boolean }
        paused: { type: boolean }
        pausedUntil: { $ref: '#/components/schemas/NullableDate' }
    ReservationList:
      type: object
      required: [reservations]
      properties:
        reservations: { type: array, items: { $ref: '#/components/schemas/Reservation' } }
    ReservationReply:
      type: object
      required: [reservation]
      properties:
        reservation: { $ref: '#/components/schemas/Reservation' }
    ReservationRequest:
      type: object
      required: [titleId, branch]
      properties:
        titleId: { type: string }
        branch: { type: string, description: A branch id. }
        copyId: { type: string, description: Required where the title has `requiresCopyId`. }
        expectedFee: { $ref: '#/components/schemas/Money' }
    PauseRequest:
      type: object
      required: [until]
      properties:
        until: { $ref: '#/components/schemas/LocalDate' }
    PickupBranchList:
      type: object
      required: [branches]
      properties:
        branches: { type: array, items: { $ref: '#/components/schemas/PickupBranch' } }
    PickupBranch:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }

    Fee:
      type: object
      required: [id, reason, description, amount, date]
      properties:
        id: { type: string }
        reason: { type: string }
        description: { type: string, nullable: true, description: Usually the title concerned. }
        amount: { $ref: '#/components/schemas/Money' }
        date: { $ref: '#/components/schemas/LocalDate' }
    FeeList:
      type: object
      required: [fees, totalAmount]
      properties:
        fees: { type: array, items: { $ref: '#/components/schemas/Fee' } }
        totalAmount: { $ref: '#/components/schemas/Money' }
