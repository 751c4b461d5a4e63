id: time-and-plans
title: Time, plans and phone calls
icon: calendar-clock
lessons:
  - id: telling-the-time
    title: Telling the time
    situation: Your phone has died and you need to know the time.
    outcome: ask and tell the time
    words:
      - id: what-time-is-it
        syllables: is-SĀ.3a KĀM?
        arabic: الساعة كام؟
        english: What time is it?
        context: Tap your wrist as you ask, or use it to find out when something starts.
        formal: kam as-sā3a
      - id: now
        syllables: dil.WA’.ti
        arabic: دلوقتي
        english: Now
        context: It means this very moment, though from a plumber it can mean today.
        formal: al-ān
      - id: minute
        syllables: di.’Ī.’a
        arabic: دقيقة
        english: A minute
        context: Say it with your fingertips pinched together to ask for a moment.
        formal: daqīqa
      - id: half-past
        syllables: wi NUṢṢ
        arabic: ونص
        english: Half past
        context: Put it after the hour to add thirty minutes.
        formal: wan-niṣf
      - id: twenty-past
        syllables: wi TILT
        arabic: وتلت
        english: Twenty past
        context: Egyptians divide the hour into thirds, and this adds one of them.
        formal: wath-thuluth
      - id: quarter-to
        syllables: IL.la RUB3
        arabic: إلا ربع
        english: Quarter to
        context: Put it after the hour to take away fifteen minutes.
        formal: illā rub3an
      - id: in-the-morning
        syllables: iṣ-ṢUBḤ
        arabic: الصبح
        english: In the morning
        context: Add it to any hour between dawn and noon.
        formal: ṣabāḥan
      - id: at-night
        syllables: bil-LĒL
        arabic: بالليل
        english: At night
        context: Add it to any hour after dark, when Cairo really wakes up.
        formal: laylan

  - id: making-plans
    title: Making plans
    situation: You and a friend try to find a time to meet.
    outcome: make a plan with a friend
    words:
      - id: shall-we-meet
        syllables: nit.’Ā.bil?
        arabic: نتقابل؟
        english: Shall we meet?
        context: Add a day or a place to suggest getting together.
        formal: hal naltaqī
      - id: when
        syllables: IM.ta?
        arabic: إمتى؟
        english: When?
        context: Put it at the end of the question to pin down a day.
        formal: matā
      - id: today
        syllables: in-na.HAR.da
        arabic: النهارده
        english: Today
        context: Use it for anything between waking up and going to bed.
        formal: al-yawm
      - id: tomorrow
        syllables: BUK.ra
        arabic: بكرة
        english: Tomorrow
        context: Put "after" before it to move a plan one day further on.
        formal: ghadan
      - id: yesterday
        syllables: im.BĀ.riḥ
        arabic: إمبارح
        english: Yesterday
        context: Use it to tell a friend what they missed the day before.
        formal: ams
      - id: in-the-afternoon
        syllables: BA3D iḍ-ḌUHR
        arabic: بعد الضهر
        english: In the afternoon
        context: The hours between the midday prayer and sunset.
        formal: ba3da ẓ-ẓuhr
      - id: next-week
        syllables: il-us.BŪ3 ig-GAYY
        arabic: الأسبوع الجاي
        english: Next week
        context: Offer this when the coming few days are already full.
        formal: al-usbū3 al-qādim
      - id: god-willing
        syllables: in SHĀ’ al.LĀH
        arabic: إن شاء الله
        english: God willing
        context: It goes with every plan, and on its own can be a gentle maybe.
        doubt: Also heard run together as inshalla; check which to record.

  - id: days-of-the-week
    title: Days of the week
    situation: You go through the week to find a day that suits everyone.
    outcome: pick a day of the week
    words:
      - id: saturday
        syllables: is-SABT
        arabic: السبت
        english: Saturday
        context: The second day of the Egyptian weekend.
        formal: as-sabt
      - id: sunday
        syllables: il-ḤADD
        arabic: الحد
        english: Sunday
        context: The working week starts on this day, and church bells ring.
        formal: al-aḥad
      - id: monday
        syllables: lit.NĒN
        arabic: الاتنين
        english: Monday
        context: Named after the number two, it is when many barbers close.
        formal: al-ithnayn
      - id: tuesday
        syllables: it-ta.LĀT
        arabic: التلات
        english: Tuesday
        context: Named after the number three, counting from Sunday.
        formal: ath-thulāthā’
      - id: wednesday
        syllables: LAR.ba3
        arabic: الأربع
        english: Wednesday
        context: Named after the number four, counting from Sunday.
        formal: al-arbi3ā’
      - id: thursday
        syllables: il-kha.MĪS
        arabic: الخميس
        english: Thursday
        context: Its evening starts the weekend and is the favourite for weddings.
        formal: al-khamīs
      - id: friday
        syllables: ig-GUM.3a
        arabic: الجمعة
        english: Friday
        context: The day of noon prayers, quiet streets and family lunch.
        formal: al-jum3a
      - id: day-off
        syllables: a.GĀ.za
        arabic: أجازة
        english: Day off, holiday
        context: Any break from work, from a long weekend to a summer at the coast.
        formal: 3uṭla

  - id: on-the-phone
    title: On the phone
    situation: Your phone rings, and the line is bad.
    outcome: handle a phone call
    words:
      - id: hello-on-the-phone
        syllables: a.LŌ?
        arabic: ألو؟
        english: Hello? (on the phone)
        context: The first word of every call, repeated whenever the line goes quiet.
        stressException: A French loanword that keeps its final stress.
      - id: who-is-calling
        syllables: MĪN ma.3Ā.ya?
        arabic: مين معايا؟
        english: Who's calling?
        context: Literally "who is with me?", for a voice you do not recognise.
        formal: man al-mutakallim
      - id: you-are-breaking-up
        syllables: iṣ-ṢŌT biy.’AṬ.ṭa3
        arabic: الصوت بيقطع
        english: You're breaking up
        context: Say it when the signal is weak and you catch only every other word.
        formal: aṣ-ṣawt yataqaṭṭa3
      - id: wrong-number
        syllables: in-NIM.ra GHA.laṭ
        arabic: النمرة غلط
        english: Wrong number
        context: Tell a caller this when they ask for someone you have never heard of.
        formal: ar-raqm khaṭa’
      - id: busy
        syllables: mash.GHŪL
        arabic: مشغول
        english: Busy (person)
        context: Say it when you cannot talk because your hands are full.
        dependsOn: speaker
        forms:
          woman:
            syllables: mash.GHŪ.la
            arabic: مشغولة
      - id: i-will-call-you
        syllables: ha.kal.LI.mak
        arabic: هاكلمك
        english: I'll call you
        context: Add "later" or "tomorrow" to end a chat with a promise.
        formal: sa-attaṣil bik
        dependsOn: listener
        forms:
          woman:
            syllables: ha.kal.LI.mik
            arabic: هاكلمك
          group:
            syllables: ha.kal.LIM.ku
            arabic: هاكلمكو
      - id: mobile-phone
        syllables: mu.BĀ.yil
        arabic: موبايل
        english: Mobile phone
        context: The thing in your pocket goes by a name borrowed from English.
        formal: hātif maḥmūl
      - id: message
        syllables: ri.SĀ.la
        arabic: رسالة
        english: Message
        context: Send one, typed or spoken, when nobody picks up.

  - id: running-late
    title: Running late
    situation: Your friend is already at the café and you are not.
    outcome: say that you are running late
    words:
      - id: appointment
        syllables: ma.3ĀD
        arabic: معاد
        english: Appointment
        context: The time you agreed on, with a dentist or with a friend.
        formal: maw3id
      - id: i-will-be-late
        syllables: hat.’AKH.khar
        arabic: هاتأخر
        english: I'll be late
        context: Phone ahead with this and blame the traffic.
        formal: sa-ata’akhkhar
      - id: on-the-way
        syllables: fis-SIK.ka
        arabic: في السكة
        english: On the way
        context: It should mean that you have left home, but it does not always.
        formal: fī ṭ-ṭarīq
      - id: not-yet
        syllables: LIS.sa
        arabic: لسه
        english: Not yet
        context: A one-word answer when someone asks whether you have arrived.
        formal: laysa ba3d
      - id: take-your-time
        syllables: 3A.la MAH.lak
        arabic: على مهلك
        english: Take your time
        context: The kind thing to tell a friend who is rushing to reach you.
        formal: 3alā mahlika
        dependsOn: listener
        forms:
          woman:
            syllables: 3A.la MAH.lik
            arabic: على مهلك
          group:
            syllables: 3A.la mah.LU.ku
            arabic: على مهلكو
      - id: i-have-arrived
        syllables: A.na WṢILT
        arabic: أنا وصلت
        english: I've arrived
        context: Phone with this news once you are at the door.
        formal: waṣalt
        reply: glad-you-arrived
      - id: come
        syllables: ta.3Ā.la
        arabic: تعالى
        english: Come here
        context: Beckon with your palm facing down as you say it.
        formal: ta3āl
        dependsOn: listener
        forms:
          woman:
            syllables: ta.3Ā.li
            arabic: تعالي
          group:
            syllables: ta.3Ā.lu
            arabic: تعالوا
      - id: see-you
        syllables: a.SHŪ.fak
        arabic: أشوفك
        english: See you…
        context: Add a day or a time to it as you part.
        formal: arāk
        dependsOn: listener
        forms:
          woman:
            syllables: a.SHŪ.fik
            arabic: أشوفك
          group:
            syllables: a.SHUF.ku
            arabic: أشوفكو

dialogue:
  id: a-plan-by-phone
  title: A plan by phone
  situation: A woman rings a man she studies with to fix a time.
  roles:
    - Caller
    - Friend
  lines:
    - id: a-plan-by-phone-opening
      role: Caller
      syllables: a.LŌ? iz.ZAY.yak? FĀ.ḍi n-na.HAR.da?
      arabic: ألو؟ إزيك؟ فاضي النهارده؟
      english: Hello? How are you? Are you free today?
      stressException: alō is a French loanword that keeps its final stress.
    - id: a-plan-by-phone-busy
      role: Friend
      syllables: il-ḤAM.du lil.LĀH, mash.GHŪL shu.WAY.ya
      arabic: الحمد لله، مشغول شوية
      english: Fine, thank God. I'm a little busy.
    - id: a-plan-by-phone-suggestion
      role: Caller
      syllables: nit.’Ā.bil BUK.ra?
      arabic: نتقابل بكرة؟
      english: Shall we meet tomorrow?
    - id: a-plan-by-phone-time-question
      role: Friend
      syllables: MĀ.shi, is-SĀ.3a KĀM?
      arabic: ماشي، الساعة كام؟
      english: Okay. What time?
    - id: a-plan-by-phone-time
      role: Caller
      syllables: SAB.3a w-NUṢṢ bil-LĒL
      arabic: سبعة ونص بالليل
      english: Half past seven in the evening.
    - id: a-plan-by-phone-location-question
      role: Friend
      syllables: ta.MĀM, FĒN?
      arabic: تمام، فين؟
      english: Great. Where?
    - id: a-plan-by-phone-location
      role: Caller
      syllables: ’ud.DĀM il-MIT.ru
      arabic: قدام المترو
      english: In front of the metro.
    - id: a-plan-by-phone-parting
      role: Friend
      syllables: a.SHŪ.fik BUK.ra
      arabic: أشوفك بكرة
      english: See you tomorrow.
    - id: a-plan-by-phone-parting-reply
      role: Caller
      syllables: in SHĀ’ al.LĀH, sa.LĀM!
      arabic: إن شاء الله، سلام!
      english: God willing. Bye!
