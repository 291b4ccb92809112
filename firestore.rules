rules_version = '2';

// Anything not named here is the server's alone. Times are milliseconds since 1970.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() { return request.auth != null; }
    function isRider(userId) { return signedIn() && request.auth.uid == userId; }
    function incoming() { return request.resource.data; }
    function ownsStored() { return isRider(resource.data.userId); }
    function ownsIncoming() { return isRider(incoming().userId); }
    // A replayed delete, or a look for a write that may not have landed, finds no document.
    function ownsOrMissing() { return signedIn() && (resource == null || ownsStored()); }
    function changes() { return incoming().diff(resource.data).affectedKeys(); }
    function profilePath() { return /databases/$(database)/documents/users/$(request.auth.uid); }
    // A token outlives its account by up to an hour; the profile does not.
    function hasProfile() { return exists(profilePath()); }
    function isOwnName(name) { return name == get(profilePath()).data.displayName; }

    function now() { return request.time.toMillis(); }
    function hours(count) { return count * 3600000; }
    function within(value, low, high) { return value is number && value >= low && value <= high; }
    // From 2000 until now, with 15 minutes' grace for a phone that has not yet asked the time.
    function isPast(time) { return time is int && time >= 946684800000 && time <= now() + 900000; }
    function isText(value, longest) { return value is string && value.size() <= longest; }
    function isId(value) { return value.matches('[A-Za-z0-9][\\w-]{0,127}'); }
    function isIdList(ids, most) {
      return ids is list && ids.size() <= most
        && (ids == [] || ids.join(',').matches('([A-Za-z0-9][\\w-]{0,127}(,|$))+') && ids.join(',').split(',') == ids);
    }
    function disciplines() { return ['windsurf', 'kite', 'wing']; }
    function powerType(discipline) {
      return {'windsurf': 'sail', 'kite': 'kite', 'wing': 'wing'}[discipline];
    }

    // Reading a missing field denies, so a check of every field plus size() pins the field names.
    function isSized(item) {
      let range = {
        'sail m2': [0.8, 16], 'kite m2': [2, 25], 'wing m2': [1, 10], 'board l': [10, 400],
        'board cm': [80, 200], 'fin cm': [3, 80], 'foil cm2': [300, 3500]
      }[item.type + ' ' + item.sizeUnit];
      return item['size'] >= range[0] && item['size'] <= range[1] && isText(item.label, 60);
    }
    function isPiece(piece, types) {
      return piece == null || piece.size() == 5 && piece.type in types && isId(piece.id) && isSized(piece);
    }
    function isTypedWind(knots) { return knots == null || knots > 0 && knots <= 70; }
    function isEarlierRig(rig) {
      return rig.size() == 5 && rig.start is int && isId(rig.gearId) && rig.foil is bool
        && rig['size'] >= 0.8 && rig['size'] <= 25 && isTypedWind(rig.typedWindKn);
    }
    function areEarlierRigs(rigs) {
      let count = rigs.size();
      return rigs == [] || count <= 5 && isEarlierRig(rigs[0])
        && (count < 2 || isEarlierRig(rigs[1])) && (count < 3 || isEarlierRig(rigs[2]))
        && (count < 4 || isEarlierRig(rigs[3])) && (count < 5 || isEarlierRig(rigs[4]));
    }
    function isOuting(data) {
      let rig = data.rig;
      return isIdList(data.gearIds, 3) && data.discipline in disciplines() && rig.size() == 3
        && isPiece(rig.power, [powerType(data.discipline)])
        && isPiece(rig.board, ['board']) && isPiece(rig.finOrFoil, ['fin', 'foil'])
        && (data.rigChangedAt == null || data.rigChangedAt is int)
        && areEarlierRigs(data.earlierRigs) && isTypedWind(data.typedWindKn);
    }

    match /users/{userId} {
      function ownFields() {
        return ['displayName', 'weightKg', 'disciplines', 'homeSpotId', 'followedSpotIds',
          'blockedUserIds', 'units', 'pushToken'];
      }
      function isProfile(data) {
        return isText(data.displayName, 30) && data.displayName.trim().size() >= 2
          && within(data.weightKg, 30, 200)
          && data.disciplines is list && within(data.disciplines.size(), 1, 3)
          && data.disciplines.hasOnly(disciplines())
          && (data.homeSpotId == null || isId(data.homeSpotId))
          && isIdList(data.followedSpotIds, 200) && isIdList(data.blockedUserIds, 500)
          && data.units in ['kn', 'ms', 'kmh']
          && (data.pushToken == null || isText(data.pushToken, 1000));
      }
      allow get: if isRider(userId);
      allow create: if isRider(userId) && isProfile(incoming()) && incoming().createdAt is int
        && incoming().keys().hasOnly(ownFields().concat(['createdAt']))
        && !exists(/databases/$(database)/documents/accountDeletions/$(userId));
      allow update: if isRider(userId) && isProfile(incoming()) && changes().hasOnly(ownFields());
    }

    match /gear/{id} {
      function isGear(data) {
        return data.size() == 7 && isSized(data) && data.retired is bool
          && data.discipline in disciplines()
          && data.type in ['board', 'fin', 'foil', powerType(data.discipline)];
      }
      allow read: if ownsStored();
      allow create: if ownsIncoming() && isId(id) && isGear(incoming()) && hasProfile();
      allow update: if ownsStored() && ownsIncoming() && isGear(incoming());
      allow delete: if ownsOrMissing();
    }

    match /sessions/{id} {
      function editableFields() {
        return ['spotId', 'discipline', 'gearIds', 'rig', 'rigChangedAt', 'earlierRigs',
          'typedWindKn', 'rating', 'isPrivate'];
      }
      // A track decides these, once the session has one.
      function typedFields() { return editableFields().concat(['start', 'end', 'typedDistanceKm']); }
      function isSession(data) {
        return isOuting(data) && (data.spotId == null || isId(data.spotId))
          && data.rating in [null, 'small', 'right', 'big'] && data.isPrivate is bool;
      }
      function isPlausible(data) {
        let length = data.end - data.start;
        let km = data.typedDistanceKm;
        return data.start is int && isPast(data.end) && length > 0 && length <= hours(16)
          && (km == null || km >= 0.1 && km <= 500 && hours(km) <= 55 * length);
      }
      allow get, delete: if ownsOrMissing();
      allow list: if ownsStored();
      allow create: if resource == null && ownsIncoming() && isId(id) && incoming().source == 'manual'
        && incoming().size() == 14 && isSession(incoming()) && isPlausible(incoming()) && hasProfile();
      allow update: if ownsStored() && isSession(incoming()) && (resource.data.get('track', null) == null
        ? changes().hasOnly(typedFields()) && isPlausible(incoming())
        : changes().hasOnly(editableFields()));
    }

    function presencePath(id) { return /databases/$(database)/documents/livePresence/$(id); }

    match /livePresence/{id} {
      // The deadline is what stops a check-in that was reported as failed from starting later.
      function isTimelyCheckIn(data) {
        return data.sendBy is int && within(data.sendBy - now(), 0, 60000)
          && data.returnBy is int && within(data.returnBy - now(), 0, hours(17));
      }
      function isLaunch(data) {
        return data.size() == 15 && isOuting(data) && isId(data.spotId) && isPast(data.startedAt)
          && data.state == 'live' && data.endedAt == null && data.offerClosed == false
          && (data.returnBy == null ? data.sendBy == null : isTimelyCheckIn(data))
          && isOwnName(data.displayName)
          && getAfter(/databases/$(database)/documents/presencePointers/$(request.auth.uid)).data.presenceId == id;
      }
      function isStep(data, changed) {
        return changed.hasOnly(['state', 'endedAt']) && data.state == 'ended' && data.endedAt is int
          || changed.hasOnly(['state', 'returnBy', 'sendBy']) && data.state == 'live'
            && resource.data.returnBy != null && isTimelyCheckIn(data)
          || changed.hasOnly(['rig', 'gearIds', 'rigChangedAt', 'earlierRigs', 'typedWindKn']) && isOuting(data);
      }
      allow get: if ownsOrMissing();
      allow read: if signedIn() && resource.data.state in ['live', 'overdue'] || ownsStored();
      allow create: if resource == null && ownsIncoming() && isId(id) && isLaunch(incoming());
      allow update: if ownsStored() && (changes().hasOnly(['offerClosed']) && incoming().offerClosed is bool
        || resource.data.endedAt == null && isStep(incoming(), changes()));
    }

    // Keeps a rider to one open presence, across devices.
    match /presencePointers/{userId} {
      function isOver(presence) {
        return presence.endedAt != null || presence.returnBy == null && presence.startedAt + hours(8) <= now();
      }
      function pointsAtOwnLaunch(data) {
        let presence = getAfter(presencePath(data.presenceId)).data;
        return data.size() == 1 && presence.userId == userId && presence.endedAt == null;
      }
      allow get: if isRider(userId);
      allow create, update: if isRider(userId) && pointsAtOwnLaunch(incoming())
        && (resource == null || isOver(get(presencePath(resource.data.presenceId)).data));
    }

    match /windAlerts/{id} {
      function alertFields() {
        return ['spotId', 'minKn', 'maxKn', 'dirs', 'days', 'fromHour', 'toHour', 'enabled'];
      }
      function isSubset(values, allowed) {
        return values is list && within(values.size(), 1, allowed.size()) && values.hasOnly(allowed);
      }
      function isAlert(data) {
        return isId(data.spotId) && data.enabled is bool
          && within(data.minKn, 0, 70) && within(data.maxKn, data.minKn, 70)
          && isSubset(data.dirs, [0, 1, 2, 3, 4, 5, 6, 7]) && isSubset(data.days, [0, 1, 2, 3, 4, 5, 6])
          && data.fromHour is int && within(data.fromHour, 0, 23)
          && data.toHour is int && within(data.toHour, 1, 24);
      }

      allow read: if ownsStored();
      allow create: if ownsIncoming() && isId(id) && incoming().size() == 9 && isAlert(incoming()) && hasProfile();
      allow update: if ownsStored() && changes().hasOnly(alertFields()) && isAlert(incoming());
      allow delete: if ownsOrMissing();
    }

    match /plans/{id} {
      // startsAt may be in the past by as long as a plan can wait in the outbox.
      function isNewPlan(data) {
        return data.size() == 8 && isId(data.spotId) && isText(data.note, 200) && data.state == 'open'
          && data.startsAt is int && within(data.startsAt - now(), hours(-25), hours(24 * 91))
          && data.joinerIds == [] && data.joinerNames == {} && isOwnName(data.creatorName);
      }

      allow read: if signedIn();
      allow create: if resource == null && isRider(incoming().creatorId) && isId(id) && isNewPlan(incoming());
      allow update: if isRider(resource.data.creatorId) && changes().hasOnly(['state'])
        && incoming().state == 'cancelled';
    }

    match /spots/{spotId}/messages/{id} { allow read: if signedIn() && resource.data.hidden == false; }

    // An ID token keeps a revoked claim for up to an hour, so the profile must agree.
    match /reports/{id} {
      allow read: if signedIn() && request.auth.token.get('moderator', false) == true
        && get(profilePath()).data.isModerator == true;
    }

    match /tracks/{id} { allow get: if ownsStored(); }
    match /trackPreviews/{sessionId} { allow get: if ownsOrMissing(); }
    match /riderSummaries/{userId} { allow get: if isRider(userId); }
    match /spots/{id} { allow read: if signedIn(); }
    match /spotPacks/{id} { allow read: if signedIn(); }
    match /rigGuides/{spotId} { allow read: if signedIn(); }
    match /forecastHours/{spotId} { allow read: if signedIn(); }
    match /stationReadings/{id} { allow read: if signedIn(); }
    match /windPacks/{id} { allow read: if signedIn(); }
    match /leaderboardRows/{id} { allow read: if signedIn(); }
    match /feedEntries/{id} { allow read: if signedIn(); }
  }
}
