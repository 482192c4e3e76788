rules_version = '2';

// Whatever is not allowed here is denied. The server writes through the Admin SDK, past these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function account() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
    }

    // A token outlives a suspension or deletion by up to an hour, so the account decides.
    function isRider() {
      return request.auth != null
        && account().status == 'active'
        && request.auth.token.auth_time * 1000 >= account().validAfter.toMillis();
    }

    function isVerified() {
      return isRider()
        && (request.auth.token.get('email_verified', false) == true
          || request.auth.token.get('phone_number', null) != null);
    }

    function isSelf(uid) {
      return request.auth != null && request.auth.uid == uid && isRider();
    }

    function isAmong(uids) {
      return request.auth != null && request.auth.uid in uids && isRider();
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', '') == role
        && isRider() && account().role == role;
    }

    // For ids of the form <thing>_<uid>, which say whose a document is even before it exists.
    function endsWithOwnId(id) {
      return isSelf(id.split('_')[id.split('_').size() - 1]);
    }

    // Deleting what is already gone is allowed, so that a retry succeeds.
    function deletesOwn() {
      return resource == null ? isRider() : isSelf(resource.data.userId);
    }

    // What is being written

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(keys) {
      return incoming().keys().hasAll(keys) && incoming().keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, min, max) {
      return value is string && value.trim().size() >= min && value.size() <= max;
    }

    function isWhole(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,159}');
    }

    // Rules cannot loop, so the list is joined. Splitting it again proves that it held plain strings.
    function isListOf(values, pattern, max) {
      return values is list && values.size() <= max
        && (values.size() == 0
          || (values.join(' ').split(' ') == values
            && (values.join(' ') + ' ').matches('(' + pattern + ' )+')));
    }

    function isIdList(values, max) {
      return isListOf(values, '[A-Za-z0-9_-]{1,160}', max);
    }

    function areOwnPhotos(urls, max) {
      return isListOf(urls, 'public/' + request.auth.uid + '/[A-Za-z0-9-]{1,64}', max);
    }

    // Nobody downloads a whole public collection in one query.
    function isPaged() {
      return request.query.limit <= 100;
    }

    function modelExists(id) {
      return isId(id) && exists(/databases/$(database)/documents/models/$(id));
    }

    // Catalogue

    match /brands/{id} {
      allow get;
    }

    match /models/{id} {
      allow get;
    }

    match /catalogue/{id} {
      allow get;
    }

    match /catalogueParts/{id} {
      allow get;
    }

    match /rankings/{id} {
      allow get;
    }

    match /reviews/{id} {
      function hasValidContent() {
        return isWhole(incoming().rating, 1, 5)
          && isText(incoming().text, 1, 2000)
          && areOwnPhotos(incoming().photoUrls, 9)
          && incoming().updatedAt == request.time;
      }

      allow get;
      allow list: if isPaged();
      allow create: if isSelf(incoming().userId) && isVerified()
        && hasExactly(['modelId', 'userId', 'rating', 'text', 'photoUrls', 'createdAt', 'updatedAt'])
        && id == incoming().modelId + '_' + request.auth.uid
        && modelExists(incoming().modelId)
        && incoming().createdAt == request.time
        && hasValidContent();
      allow update: if isSelf(resource.data.userId)
        && changesOnly(['rating', 'text', 'photoUrls', 'updatedAt'])
        && hasValidContent();
      allow delete: if deletesOwn();
    }

    match /priceReports/{id} {
      allow get: if endsWithOwnId(id);
    }

    // Accounts

    // Readable on a dead session too: it is how the app learns that the session is dead.
    match /accounts/{uid} {
      allow get: if request.auth != null && (request.auth.uid == uid || hasRole('staff'));
    }

    match /users/{uid} {
      allow get;
      allow list: if isPaged();
      allow update: if isSelf(uid)
        && changesOnly(['displayName', 'city', 'avatarUrl'])
        && isText(incoming().displayName, 1, 24)
        && incoming().city.matches('[0-9]{6}')
        && (incoming().avatarUrl == null || areOwnPhotos([incoming().avatarUrl], 1));
    }

    match /preferences/{uid} {
      allow get: if isSelf(uid);
      allow update: if isSelf(uid)
        && changesOnly(['language', 'mutedKinds'])
        && incoming().language in ['zh', 'en']
        && isIdList(incoming().mutedKinds, 20);
    }

    match /favourites/{uid} {
      allow get: if isSelf(uid);
      allow create, update: if isSelf(uid)
        && incoming().keys().hasOnly(['model', 'listing', 'route'])
        && isIdList(incoming().get('listing', []), 200)
        && isIdList(incoming().get('route', []), 200)
        && isIdList(incoming().get('model', []), 200);
    }

    match /bikes/{id} {
      function hasValidContent() {
        return modelExists(incoming().modelId)
          && isText(incoming().nickname, 0, 24)
          && (incoming().year == null || isWhole(incoming().year, 1900, 2100))
          && (incoming().km == null || isWhole(incoming().km, 0, 2000000));
      }

      allow get;
      allow list: if isPaged();
      allow create: if isSelf(incoming().userId)
        && hasExactly(['userId', 'modelId', 'nickname', 'year', 'km', 'createdAt'])
        && incoming().createdAt == request.time
        && hasValidContent();
      allow update: if isSelf(resource.data.userId)
        && changesOnly(['modelId', 'nickname', 'year', 'km'])
        && hasValidContent();
      allow delete: if deletesOwn();
    }

    match /passkeys/{id} {
      allow read: if isSelf(resource.data.userId);
    }

    // Articles

    match /articles/{id} {
      function isPublished() {
        return resource.data.status == 'published' && resource.data.archived == false;
      }

      allow get: if isPublished();
      allow list: if isPaged() && isPublished();
      allow read: if hasRole('staff');
    }

    // Licence

    match /questions/{id} {
      allow read: if hasRole('staff');
    }

    match /questionBank/{id} {
      allow get;
    }

    match /questionBankParts/{id} {
      allow get;
    }

    match /tips/{id} {
      allow list: if isPaged() && resource.data.archived == false;
      allow read: if hasRole('staff');
    }

    match /lessons/{id} {
      allow list: if isPaged() && resource.data.archived == false;
      allow read: if hasRole('staff');
    }

    match /mockExams/{id} {
      allow read: if isSelf(resource.data.userId);
    }

    // Staff

    match /auditLog/{id} {
      allow read: if hasRole('staff');
    }

    // Rides

    match /routes/{id} {
      allow get;
      allow list: if isPaged();
    }

    match /checkpoints/{id} {
      allow get;
      allow list: if isPaged();
    }

    match /stamps/{uid} {
      allow get: if isSelf(uid);
    }

    match /tracks/{id} {
      allow get: if endsWithOwnId(id);
      allow list: if isSelf(resource.data.userId);
    }

    match /trackChunks/{id} {
      allow get: if endsWithOwnId(id);
    }

    match /rideTotals/{id} {
      allow list: if isPaged() && resource.data.listed == true;
    }

    // Community

    function circle(id) {
      return get(/databases/$(database)/documents/circles/$(id)).data;
    }

    function isOpenCircle(id) {
      return isId(id) && circle(id).archived == false;
    }

    function isShownPost(id) {
      return isId(id) && get(/databases/$(database)/documents/posts/$(id)).data.hidden == false;
    }

    function isBlockedBy(uid) {
      let blocks = /databases/$(database)/documents/blocks/$(uid);
      return exists(blocks) && request.auth.uid in get(blocks).data.userIds;
    }

    match /circles/{id} {
      allow get;
      allow list: if isPaged();
    }

    match /memberships/{id} {
      allow get;
      allow list: if isPaged();
      allow create: if isSelf(incoming().userId)
        && hasExactly(['circleId', 'userId', 'createdAt'])
        && isOpenCircle(incoming().circleId)
        && id == incoming().circleId + '_' + request.auth.uid
        && incoming().createdAt == request.time;
      allow delete: if deletesOwn();
    }

    match /posts/{id} {
      function hasValidContent() {
        return isText(incoming().text, 1, 2000) && areOwnPhotos(incoming().photoUrls, 9);
      }

      function isVisible() {
        return resource.data.hidden == false || isSelf(resource.data.userId) || hasRole('staff');
      }

      function mayPostIn(circleId) {
        return isOpenCircle(circleId)
          && (circle(circleId).kind != 'group'
            || exists(/databases/$(database)/documents/memberships/$(circleId + '_' + request.auth.uid)));
      }

      allow get: if resource == null || isVisible();
      allow list: if isPaged() && isVisible();
      allow create: if isSelf(incoming().userId) && isVerified() && isId(id)
        && hasExactly(['circleId', 'userId', 'text', 'photoUrls', 'likeCount', 'commentCount', 'hidden', 'createdAt'])
        && mayPostIn(incoming().circleId)
        && incoming().likeCount == 0 && incoming().commentCount == 0 && incoming().hidden == false
        && incoming().createdAt == request.time
        && hasValidContent();
      // A draft may be changed and sent again after its first answer was lost.
      allow update: if isSelf(resource.data.userId) && resource.data.hidden == false
        && changesOnly(['text', 'photoUrls'])
        && hasValidContent();
      allow delete: if deletesOwn();
    }

    match /comments/{id} {
      allow get;
      allow list: if isPaged();
      allow create: if isSelf(incoming().userId) && isVerified() && isId(id)
        && hasExactly(['postId', 'userId', 'text', 'createdAt'])
        && isShownPost(incoming().postId)
        && isText(incoming().text, 1, 500)
        && incoming().createdAt == request.time;
      allow update: if isSelf(resource.data.userId)
        && changesOnly(['text'])
        && isText(incoming().text, 1, 500);
      allow delete: if deletesOwn();
    }

    match /likes/{id} {
      allow get: if endsWithOwnId(id);
      allow list: if isSelf(resource.data.userId);
      allow create: if isSelf(incoming().userId)
        && hasExactly(['postId', 'userId', 'createdAt'])
        && isShownPost(incoming().postId)
        && id == incoming().postId + '_' + request.auth.uid
        && incoming().createdAt == request.time;
      allow delete: if deletesOwn();
    }

    match /rideEvents/{id} {
      allow get;
      allow list: if isPaged();
    }

    match /blocks/{uid} {
      allow get: if isSelf(uid);
      allow create, update: if isSelf(uid)
        && hasExactly(['userIds'])
        && isIdList(incoming().userIds, 500)
        && !(uid in incoming().userIds);
    }

    match /reports/{id} {
      // Reporting a message shows it to staff, so only a member of its thread may.
      function namesTarget() {
        return isId(incoming().targetId)
          && (incoming().targetType == 'message'
            ? isId(incoming().threadId)
              && request.auth.uid in get(/databases/$(database)/documents/threads/$(incoming().threadId)).data.memberIds
            : incoming().threadId == ''
              && incoming().targetType in ['post', 'comment', 'review', 'listing', 'rider']);
      }

      function isNewReport() {
        return isSelf(incoming().reporterId)
          && hasExactly(['targetType', 'targetId', 'threadId', 'reporterId', 'verified', 'reason', 'note', 'status', 'createdAt'])
          && namesTarget()
          && id == [incoming().targetType, incoming().threadId, incoming().targetId, request.auth.uid].join('_')
          && incoming().verified == isVerified()
          && incoming().reason in ['spam', 'fraud', 'abuse', 'danger', 'unlawful', 'other']
          && isText(incoming().note, 0, 300)
          && incoming().status == 'open'
          && incoming().createdAt == request.time;
      }

      allow get: if endsWithOwnId(id);
      allow create: if isNewReport();
      // Once staff have decided, the same riders cannot hide a post again.
      allow update: if isNewReport() && resource.data.status != 'open' && resource.data.targetType != 'post';
    }

    match /reportCases/{id} {
      allow read: if hasRole('staff');
    }

    // Market

    match /listings/{id} {
      function isPublic() {
        return resource.data.status in ['live', 'reserved', 'sold'];
      }

      allow get: if isPublic() || isSelf(resource.data.sellerId);
      allow list: if isPaged() && (isPublic() || isSelf(resource.data.sellerId));
      allow read: if hasRole('staff');
    }

    match /savedSearches/{id} {
      allow read: if isSelf(resource.data.userId);
      allow delete: if deletesOwn();
    }

    match /escrowOrders/{id} {
      allow read: if isAmong(resource.data.partyIds) || hasRole('staff');
    }

    // Shop

    match /products/{id} {
      allow get;
      allow list: if isPaged();
    }

    match /addresses/{id} {
      function hasValidContent() {
        return isText(incoming().recipient, 1, 30)
          && incoming().phone.matches('[+]861[3-9][0-9]{9}')
          && incoming().city.matches('[0-9]{6}')
          && isText(incoming().street, 5, 120);
      }

      // Saving looks first at whether the address exists.
      allow get: if resource == null && isRider();
      allow read: if isSelf(resource.data.userId);
      allow create: if isSelf(incoming().userId)
        && hasExactly(['userId', 'recipient', 'phone', 'city', 'street', 'createdAt'])
        && incoming().createdAt == request.time
        && hasValidContent();
      allow update: if isSelf(resource.data.userId)
        && changesOnly(['recipient', 'phone', 'city', 'street'])
        && hasValidContent();
      allow delete: if deletesOwn();
    }

    match /gearOrders/{id} {
      allow read: if isSelf(resource.data.userId) || hasRole('staff');
    }

    match /gearClaims/{id} {
      allow read: if isSelf(resource.data.userId) || hasRole('staff');
    }

    // Merchants

    match /merchants/{id} {
      allow get: if resource.data.verified == true;
      allow list: if isPaged() && resource.data.verified == true;
    }

    match /offers/{id} {
      allow get: if resource.data.listed == true;
      allow list: if isPaged() && resource.data.listed == true;
    }

    match /merchantApplications/{uid} {
      allow get: if isSelf(uid);
      allow read: if hasRole('staff');
    }

    function seesDealing() {
      return isSelf(resource.data.userId) || isSelf(resource.data.merchantUserId) || hasRole('staff');
    }

    match /enquiries/{id} {
      allow read: if seesDealing();
    }

    match /bookings/{id} {
      allow read: if seesDealing();
    }

    match /riderContacts/{id} {
      allow get: if isSelf(resource.data.merchantUserId) && hasRole('merchant');
    }

    // Payments

    match /payoutAccounts/{uid} {
      allow get: if isSelf(uid);
    }

    // Chat

    match /threads/{threadId} {
      function isMember() {
        return isAmong(get(/databases/$(database)/documents/threads/$(threadId)).data.memberIds);
      }

      // In a group, a blocked rider's messages are only hidden, since the others may want them.
      function isBlockedByPartner() {
        let thread = get(/databases/$(database)/documents/threads/$(threadId)).data;
        let others = thread.memberIds.removeAll([request.auth.uid]);
        return !thread.get('group', false) && others.size() > 0 && isBlockedBy(others[0]);
      }

      allow read: if isAmong(resource.data.memberIds) || isAmong(resource.data.unreadIds);

      match /messages/{id} {
        allow get: if isMember();
        allow list: if isPaged() && isMember();
        allow create: if isSelf(incoming().userId) && isMember()
          && isId(id) && !isBlockedByPartner()
          && hasExactly(['threadId', 'userId', 'clientId', 'text', 'sentAt'])
          && incoming().threadId == threadId
          && isId(incoming().clientId)
          && isText(incoming().text, 1, 1000)
          && incoming().sentAt == request.time;
      }
    }

    // Inbox

    match /notices/{id} {
      allow read: if isSelf(resource.data.userId);
    }
  }
}
