rules_version = '2';

// A member writes only documents that they own. Paid features, roles and counts are written by
// Cloud Functions alone. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null;
    }

    function isMe(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    function userPath(uid) {
      return /databases/$(database)/documents/users/$(uid);
    }

    // An ID token outlives a deleted account by up to an hour; its users document does not.
    function isMember() {
      return signedIn() && exists(userPath(request.auth.uid));
    }

    function me() {
      return get(userPath(request.auth.uid)).data;
    }

    // Premium ends on time here, with no write needed.
    function isPremium() {
      return signedIn() && me().premiumUntil > request.time;
    }

    function incoming() {
      return request.resource.data;
    }

    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function isUnsetOr(value, pattern) {
      return value == null || (value is string && value.matches(pattern));
    }

    // True for a coordinate within ±limit that has no finer step than 1 / steps.
    function isRounded(value, limit, steps) {
      return value is number && math.abs(value) <= limit
        && math.abs(value * steps - math.round(value * steps)) < 0.000000001;
    }

    // When each setting was last chosen, so that the later of two choices wins.
    function validChosenAt() {
      let chosenAt = incoming().get('chosenAt', {});
      return chosenAt is map && chosenAt.size() <= 100;
    }

    match /users/{uid} {
      function choices() {
        return ['displayName', 'tradition', 'timeZone', 'zoneChangedOn', 'isPrivate',
          'coarseLat', 'coarseLon', 'pushToken', 'pushLanguage', 'chosenAt'];
      }

      function validChoices(user) {
        let lat = user.get('coarseLat', null);
        let lon = user.get('coarseLon', null);
        return user.displayName is string && user.displayName.matches('.{2,30}')
          && user.tradition in [null, 'christianity', 'judaism', 'islam', 'hinduism', 'buddhism',
            'sikhism', 'shinto', 'taoism', 'chinese', 'seekers']
          && user.timeZone is string && user.timeZone.matches('[A-Za-z][A-Za-z0-9_+/-]{1,63}')
          && isUnsetOr(user.get('zoneChangedOn', null), '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && validChosenAt()
          && user.isPrivate is bool
          && ((lat == null && lon == null) || (isRounded(lat, 90, 10) && isRounded(lon, 180, 10)))
          && isUnsetOr(user.get('pushLanguage', null), '[a-z]{2,3}')
          && (user.get('pushToken', null) == null || isText(user.pushToken, 1, 4096));
      }

      // Onboarding can be sent late, but cannot have happened before the sign-in.
      function validJoining(time) {
        return time == request.time
          || (time < request.time && time >= timestamp.value(request.auth.token.auth_time * 1000));
      }

      // Something other than spaces, marks, controls and blank letters.
      function hasVisibleName() {
        return incoming().displayName.matches(
          '.*[^\\p{Z}\\p{M}\\p{Cc}\\p{Cf}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}].*');
      }

      allow get: if isMe(uid);
      allow create: if isMe(uid)
        && incoming().keys().hasOnly(choices().concat(['createdAt']))
        && validJoining(incoming().createdAt)
        && validChoices(incoming())
        && hasVisibleName()
        && !exists(/databases/$(database)/documents/deletions/$(uid));
      allow update: if isMe(uid)
        && incoming().diff(resource.data).affectedKeys().hasOnly(choices())
        && validChoices(incoming())
        && (incoming().displayName == resource.data.displayName || hasVisibleName());
    }

    match /prayerLogs/{id} {
      // There is no limit on lateness: a hold counts however long the phone was offline.
      function validHold(log) {
        let parts = log.localDate.split('-');
        let date = timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
        return log.keys().hasOnly(['userId', 'localDate', 'kind', 'heldAt', 'utcOffsetMinutes', 'createdAt'])
          && isMe(log.userId)
          && log.localDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && id == log.userId + '_' + log.localDate
          && log.kind == 'prayed'
          && log.createdAt == request.time
          && log.utcOffsetMinutes is int && log.utcOffsetMinutes >= -720 && log.utcOffsetMinutes <= 840
          && (log.heldAt + duration.value(log.utcOffsetMinutes, 'm')).date() == date
          && date <= request.time + duration.value(14, 'h')
          && log.heldAt >= get(userPath(log.userId)).data.createdAt - duration.value(1, 'd');
      }

      // By id, so that a missing log can be read and a replay told from a refusal.
      allow get: if signedIn() && id.split('_').size() == 2 && isMe(id.split('_')[0]);
      allow list: if isMe(resource.data.userId);
      allow create: if validHold(incoming());
      allow update: if resource.data.kind == 'grace' && validHold(incoming());
    }

    match /streaks/{uid} {
      allow get: if isMe(uid);
    }

    match /subscriptions/{uid} {
      allow get: if isMe(uid);
    }

    // Journal

    match /reflections/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /journals/{uid} {
      allow get: if isMe(uid);
    }

    // Prayer times

    match /prayerSettings/{uid} {
      function prayers() {
        return ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];
      }

      function setting(name) {
        return incoming().get(name, null);
      }

      function validFor(prayer) {
        let minutes = incoming().get(['offsets', prayer], 0);
        return minutes is int && math.abs(minutes) <= 60;
      }

      function validForEachPrayer() {
        return incoming().get('offsets', {}).keys().hasOnly(prayers())
          && incoming().get('confirmedOffsets', {}).keys().hasOnly(prayers())
          && validFor('fajr') && validFor('dhuhr') && validFor('asr')
          && validFor('maghrib') && validFor('isha');
      }

      function validCalculation() {
        return setting('method') in [null, 'MWL', 'ISNA', 'Egypt', 'Makkah', 'Karachi', 'Dubai',
            'Kuwait', 'Moonsighting', 'Qatar', 'Singapore', 'Tehran', 'Turkey', 'Jafari', 'Twelve',
            'Algeria', 'Azerbaijan', 'Bahrain', 'Indonesia', 'Jordan', 'Kazakhstan', 'Malaysia',
            'Morocco', 'Oman', 'Russia', 'Tunisia', 'Albania', 'Bosnia', 'Portugal']
          && setting('asr') in [null, 'Shafi', 'Hanafi']
          && incoming().get('highLatitudeRule', 'TwilightAngle')
            in ['TwilightAngle', 'SeventhOfTheNight', 'MiddleOfTheNight'];
      }

      function validObservance() {
        let branches = incoming().get('branches', {});
        return setting('schedule') in [null, 'christianity', 'judaism', 'islam', 'hinduism',
            'buddhism', 'sikhism', 'shinto', 'taoism', 'chinese', 'seekers']
          && setting('hijriShift') in [null, -2, -1, 0, 1, 2]
          && incoming().get('showHolyDays', true) is bool
          && branches.keys().hasOnly(['christianity', 'judaism', 'islam', 'buddhism'])
          && branches.values().hasOnly([null, 'western', 'orthodox', 'oldCalendar', 'diaspora',
            'israel', 'sunni', 'shia', 'southeastAsian', 'southAsian', 'eastAsian', 'japanese',
            'tibetan']);
      }

      function isTimeOfDay(value) {
        return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
      }

      function validTime(times, index) {
        return times.size() <= index || (times[index].size() == 2 && isTimeOfDay(times[index].at)
          && times[index].weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6]));
      }

      function validReminders(data) {
        let times = data.get('dailyTimes', []);
        let alerts = data.get('alerts', {});
        return (data.get('remindAt', null) == null || isTimeOfDay(data.remindAt))
          && times is list && times.size() <= 3
          && validTime(times, 0) && validTime(times, 1) && validTime(times, 2)
          && alerts.keys().hasOnly(['fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'lauds', 'sext',
            'vespers', 'compline', 'shacharit', 'mincha', 'maariv', 'candles', 'havdalah',
            'brahmaMuhurta', 'pratahSandhya', 'madhyahnaSandhya', 'sayamSandhya', 'morningChanting',
            'eveningChanting', 'amritVela', 'rehras', 'sohila', 'chohai', 'yuhai', 'zaoke', 'wanke',
            'morningIncense', 'eveningIncense', 'sunrisePause', 'middayPause', 'sunsetPause'])
          && alerts.values().hasOnly([false, true, 5, 10, 15, 30, 45, 60])
          && data.get('silentOnSabbath', true) is bool
          && data.get('reminderDeclined', true) is bool;
      }

      function validCity() {
        let lat = setting('lat');
        let lon = setting('lon');
        return ((lat == null && lon == null) || (isRounded(lat, 90, 100) && isRounded(lon, 180, 100)))
          && isUnsetOr(setting('manualCity'), '.{1,100}')
          && isUnsetOr(setting('country'), '[A-Z]{2}')
          && isUnsetOr(setting('timeZone'), '[A-Za-z][A-Za-z0-9_+/-]{1,63}');
      }

      allow get: if isMe(uid);
      allow create, update: if isMe(uid) && existsAfter(userPath(uid))
        && incoming().keys().hasOnly(['userId', 'method', 'asr', 'highLatitudeRule', 'offsets',
          'followsPhone', 'manualCity', 'lat', 'lon', 'country', 'timeZone', 'showOnToday',
          'schedule', 'hijriShift', 'branches', 'showHolyDays', 'confirmedOffsets',
          'remindAt', 'dailyTimes', 'alerts', 'silentOnSabbath', 'reminderDeclined', 'rest',
          'chosenAt'])
        && incoming().userId == uid
        && incoming().get('followsPhone', true) is bool
        && incoming().get('showOnToday', true) is bool
        && incoming().get('rest', []) is list && incoming().get('rest', []).size() <= 5000
        && validReminders(incoming())
        && validObservance()
        && validCalculation() && validCity() && validForEachPrayer() && validChosenAt();
    }

    // Quotes and guides

    function isFreeOrPaidFor() {
      return signedIn() && (resource.data.premium == false || isPremium());
    }

    // Counts and titles, with no premium text.
    match /catalogue/{id} {
      allow get: if signedIn();
    }

    match /quotes/{dayIndex} {
      allow get: if isFreeOrPaidFor();
    }

    match /guides/{id} {
      allow get: if isFreeOrPaidFor();
    }

    match /bookmarks/{uid} {
      function holdsAtMost(field, count) {
        return incoming().get(field, {}) is map && incoming().get(field, {}).size() <= count;
      }

      allow get: if isMe(uid);
      allow create, update: if isMe(uid) && isMember()
        && incoming().keys().hasOnly(['quotesFrom', 'favourites', 'finishedDays', 'chosenAt', 'changedAt'])
        && incoming().get('quotesFrom', 'all') in ['all', 'mine', 'none']
        && incoming().changedAt is number
        && holdsAtMost('favourites', 3000) && holdsAtMost('finishedDays', 1000)
        && holdsAtMost('chosenAt', 4001);
    }

    // People and feed

    // One look-up, however many authors a query names. A block ends the follows between two people.
    function isFollowerOf(uid) {
      let feed = /databases/$(database)/documents/feeds/$(request.auth.uid);
      return exists(feed) && uid in get(feed).data.get('authors', {});
    }

    function isOpenToMe(uid) {
      let author = get(userPath(uid)).data;
      return !(request.auth.uid in author.get('blockedIds', []))
        && !(uid in me().get('blockedIds', []))
        && (!author.isPrivate || author.get('groupIds', [])
          .removeAll(author.get('hiddenGroupIds', [])).hasAny(me().get('groupIds', [])));
    }

    match /follows/{id} {
      // By id, so that a follow can be watched before it exists.
      allow get: if signedIn() && id.split('_').size() == 2 && request.auth.uid in id.split('_');
      allow list: if isMe(resource.data.followerId) || isMe(resource.data.followeeId);
    }

    match /feedPosts/{id} {
      allow read: if signedIn() && (isMe(resource.data.userId)
        || isFollowerOf(resource.data.userId) || isOpenToMe(resource.data.userId));
    }

    match /feeds/{uid} {
      allow get: if isMe(uid);
    }

    match /encouragements/{id} {
      allow get: if id.split('~').size() == 2 && isMe(id.split('~')[1]);
      allow list: if isMe(resource.data.userId);
    }

    match /activity/{uid} {
      allow get: if isMe(uid);
    }

    // Groups and leaderboard

    // A group itself comes from a function, which leaves out what a block hides.
    match /groupSignals/{id} {
      allow get: if signedIn() && id in me().get('groupIds', []);
    }

    // Group mates get shared requests from the same function.
    match /prayerRequests/{id} {
      allow read: if isMe(resource.data.authorId);
    }

    match /groupMembers/{id} {
      allow read: if isMe(resource.data.userId);
    }

    // Free members get their top 3 from a function: cursors would walk past any limit set here.
    match /leaderboard/{uid} {
      allow read: if isPremium();
    }

    // Globe

    match /globe/today {
      allow get: if isMember();
    }

    match /globeDots/{uid} {
      allow get: if isMe(uid);
    }
  }
}
