rules_version = '2';

// Everything that is not listed here is denied. Other members' data is read only through
// functions. The numbers mirror functions/domain/limits.js; test/rules checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getCallerUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives a suspension, removal or deletion, so the user document decides.
    function isCallerActive() {
      return request.auth != null && getCallerUser().status == 'active';
    }

    // For `{ownerId}_{otherId}` ids: lets the owner listen to a document that does not exist.
    function isOwnMissingDocument(documentId) {
      return request.auth != null && resource == null
        && documentId.matches(request.auth.uid + '_.+');
    }

    function isMatchMember(matchData) {
      return isCaller(matchData.userA) || isCaller(matchData.userB);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isOptionalInteger(value, minValue, maxValue) {
      return value == null || (value is int && value >= minValue && value <= maxValue);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    match /users/{userId} {
      allow get: if isCaller(userId);
    }

    match /subscriptions/{userId} {
      allow get: if isCaller(userId);
    }

    match /profiles/{userId} {
      function isValidChildrenCount(childrenCount) {
        return getCallerUser().eligibility == 'parent'
          ? isOptionalInteger(childrenCount, 1, 10)
          : childrenCount == 0;
      }

      function isValidAgeAt(ages, index) {
        return index >= ages.size() || isOptionalInteger(ages[index], 0, 60);
      }

      function isValidChildrenAges(ages, childrenCount) {
        return ages is list
          && ages.size() <= (childrenCount == null ? 0 : childrenCount)
          && isValidAgeAt(ages, 0) && isValidAgeAt(ages, 1) && isValidAgeAt(ages, 2)
          && isValidAgeAt(ages, 3) && isValidAgeAt(ages, 4) && isValidAgeAt(ages, 5)
          && isValidAgeAt(ages, 6) && isValidAgeAt(ages, 7) && isValidAgeAt(ages, 8)
          && isValidAgeAt(ages, 9);
      }

      function isValidFreeTimeSlots(slots) {
        return slots is list && slots.size() == slots.toSet().size() && slots.hasOnly([
          'mon-morning', 'mon-afternoon', 'mon-evening',
          'tue-morning', 'tue-afternoon', 'tue-evening',
          'wed-morning', 'wed-afternoon', 'wed-evening',
          'thu-morning', 'thu-afternoon', 'thu-evening',
          'fri-morning', 'fri-afternoon', 'fri-evening',
          'sat-morning', 'sat-afternoon', 'sat-evening',
          'sun-morning', 'sun-afternoon', 'sun-evening'
        ]);
      }

      function isValidProfile(profile) {
        return isText(profile.intro, 1000)
          && isOptionalInteger(profile.heightCm, 130, 220)
          && isOptionalText(profile.occupation, 50)
          && profile.marriageIntent in [null, 'soon', 'someday', 'partnership', 'undecided']
          && isValidChildrenCount(profile.childrenCount)
          && isValidChildrenAges(profile.childrenAges, profile.childrenCount)
          && profile.livesWithChildren in [null, true, false]
          && isOptionalText(profile.childPersonality, 500)
          && isOptionalText(profile.pastMarriageLessons, 500)
          && isOptionalText(profile.partnerHopes, 500)
          && profile.childSupport in [null, 'pays', 'receives', 'none', 'undisclosed']
          && isValidFreeTimeSlots(profile.freeTimeSlots);
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId) && isCallerActive()
        && changesOnly([
          'intro', 'heightCm', 'occupation', 'marriageIntent', 'childrenCount', 'childrenAges',
          'livesWithChildren', 'childPersonality', 'pastMarriageLessons', 'partnerHopes',
          'childSupport', 'freeTimeSlots'
        ])
        && isValidProfile(request.resource.data);
    }

    match /settings/{userId} {
      function isValidToggles(toggles) {
        return toggles is map
          && toggles.keys().hasOnly(['likes', 'matches', 'messages', 'reviews'])
          && toggles.likes is bool && toggles.matches is bool
          && toggles.messages is bool && toggles.reviews is bool;
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId) && isCallerActive()
        && changesOnly(['language', 'notifications'])
        && request.resource.data.language in ['ja', 'en']
        && isValidToggles(request.resource.data.notifications);
    }

    match /photos/{photoId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /notifications/{notificationId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /chatSummaries/{summaryId} {
      allow read: if isCaller(resource.data.ownerId);
      allow get: if isOwnMissingDocument(summaryId);
    }

    match /blocks/{blockId} {
      allow read: if isCaller(resource.data.blockerId);
    }

    match /communities/{communityId} {
      allow read: if isCallerActive();
    }

    match /communityMemberships/{membershipId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /matches/{matchId} {
      allow read: if isMatchMember(resource.data);

      match /messages/{messageId} {
        function getMatch() {
          return get(/databases/$(database)/documents/matches/$(matchId)).data;
        }

        function hasActiveSubscription() {
          let path = /databases/$(database)/documents/subscriptions/$(request.auth.uid);
          return exists(path) && get(path).data.active == true
            && get(path).data.endsAt > request.time;
        }

        // Mirrors functions/domain/sendRestriction.js.
        function canSendMessage(user, matchData) {
          return user.status == 'active'
            && isMatchMember(matchData) && matchData.state == 'active'
            && user.idStatus == 'approved'
            && (user.gender == 'female' || hasActiveSubscription());
        }

        // Only the sender can read a pending message, so the unmasked body reaches no one else.
        function isPendingMessage(message) {
          return message.keys().hasOnly([
              'matchId', 'senderId', 'body', 'sentAt', 'readAt', 'deliveryStatus', 'readerIds'
            ])
            && message.matchId == matchId
            && isCaller(message.senderId)
            && isText(message.body, 2000) && !message.body.matches('[\\s\\p{Z}\\p{Cf}]*')
            && message.sentAt == request.time
            && message.readAt == null
            && message.deliveryStatus == 'pending'
            && message.readerIds == [request.auth.uid];
        }

        // The recipient can read the id, and it is not masked.
        function isUuid(value) {
          return value.matches('(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
        }

        allow read: if request.auth != null && request.auth.uid in resource.data.readerIds;
        // The sending transaction first looks for an earlier attempt with the same id.
        allow get: if resource == null && isMatchMember(getMatch());
        allow create: if isUuid(messageId) && isPendingMessage(request.resource.data)
          && canSendMessage(getCallerUser(), getMatch());
      }
    }
  }
}
