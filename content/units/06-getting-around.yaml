id: getting-around
title: Getting around town
icon: taxi
lessons:
  - id: hailing-a-taxi
    title: Hailing a taxi
    situation: A white cab slows down beside you.
    outcome: hail a taxi
    words:
      - id: taxi
        syllables: TAK.si
        arabic: تاكسي
        english: Taxi
        context: Call it out with your arm raised when a white cab comes by.
        formal: sayyārat ujra
      - id: hey-driver
        syllables: YAS.ṭa
        arabic: يا أسطى
        english: Hey, driver!
        context: The friendly way to address the man at the wheel, or any tradesman.
        formal: ayyuhā s-sā’iq
      - id: are-you-free
        syllables: FĀ.ḍi?
        arabic: فاضي؟
        english: Are you free?
        context: Ask it through a cab window, or ask a friend who may have time for you.
        formal: hal anta mutafarrigh
        dependsOn: listener
        forms:
          woman:
            syllables: FAḌ.ya?
            arabic: فاضية؟
          group:
            syllables: faḍ.YĪN?
            arabic: فاضيين؟
      - id: i-am-going-to
        syllables: A.na RĀ.yiḥ
        arabic: أنا رايح
        english: I'm heading to…
        context: Follow it straight with your destination.
        formal: anā dhāhib ilā
        dependsOn: speaker
        forms:
          woman:
            syllables: A.na RAY.ḥa
            arabic: أنا رايحة
      - id: the-airport
        syllables: il-ma.ṬĀR
        arabic: المطار
        english: The airport
        context: Tell the driver which terminal as well, since they are far apart.
        formal: al-maṭār
      - id: downtown
        syllables: WISṬ il-BA.lad
        arabic: وسط البلد
        english: Downtown
        context: The grand old streets around Tahrir and Talaat Harb.
        formal: wasaṭ al-madīna
      - id: the-meter
        syllables: il-3ad.DĀD
        arabic: العداد
        english: The meter
        context: Point at it with a "please" before the cab pulls away.
        formal: al-3addād
      - id: okay
        syllables: MĀ.shi
        arabic: ماشي
        english: Okay
        context: Literally "walking", it seals any small agreement.
        formal: ḥasanan

  - id: in-traffic
    title: In traffic
    situation: Your cab is crawling through the rush hour.
    outcome: talk to your driver
    words:
      - id: car
        syllables: 3a.ra.BIY.ya
        arabic: عربية
        english: Car
        context: The word covers anything on four wheels, even a bean seller's cart.
        formal: sayyāra
      - id: traffic
        syllables: ZAḤ.ma
        arabic: زحمة
        english: Traffic jam, crowd
        context: Cairo's favourite complaint, and an excuse that everyone accepts.
        formal: izdiḥām
      - id: traffic-light
        syllables: i.SHĀ.ra
        arabic: إشارة
        english: Traffic light
        context: A red one is a handy place to ask to get out.
        formal: ishārat murūr
      - id: in-a-hurry
        syllables: mis.TA3.gil
        arabic: مستعجل
        english: In a hurry
        context: Tell the driver this and he may look for a way round the jam.
        formal: musta3jil
        dependsOn: speaker
        forms:
          woman:
            syllables: mis.ta3.GI.la
            arabic: مستعجلة
      - id: quickly
        syllables: bi-SUR.3a
        arabic: بسرعة
        english: Quickly
        context: Add it to a request when every minute counts.
      - id: watch-out
        syllables: ḤĀ.sib!
        arabic: حاسب!
        english: Watch out!
        context: Shout it when a scooter appears from nowhere.
        formal: intabih
        dependsOn: listener
        forms:
          woman:
            syllables: ḤAS.bi!
            arabic: حاسبي!
          group:
            syllables: ḤAS.bu!
            arabic: حاسبوا!
      - id: wait
        syllables: is.TAN.na
        arabic: استنى
        english: Wait!
        context: Say it to hold the cab while you run into a shop.
        formal: intaẓir
        dependsOn: listener
        forms:
          woman:
            syllables: is.TAN.ni
            arabic: استني
          group:
            syllables: is.TAN.nu
            arabic: استنوا
      - id: air-conditioning
        syllables: tak.YĪF
        arabic: تكييف
        english: Air conditioning
        context: In August, ask whether the cab has it before you get in.

  - id: on-the-metro
    title: On the metro
    situation: You go underground to beat the traffic.
    outcome: ride the metro
    words:
      - id: the-metro
        syllables: il-MIT.ru
        arabic: المترو
        english: The metro
        context: Look for a big red M marking the fastest way across the city.
        formal: qiṭār al-anfāq
      - id: station
        syllables: ma.ḤAṬ.ṭa
        arabic: محطة
        english: Station
        context: The same word serves for trains and for a bus stop.
      - id: ticket
        syllables: taz.KA.ra
        arabic: تذكرة
        english: Ticket
        context: Hold on to it, because you need it again at the exit gate.
        formal: tadhkira
      - id: line
        syllables: KHAṬṬ
        arabic: خط
        english: Line (metro or bus)
        context: Each one has its own number and its own colour on the map.
      - id: the-next-stop
        syllables: il-ma.ḤAṬ.ṭa g-GAY.ya
        arabic: المحطة الجاية
        english: The next stop
        context: Start moving towards the doors when this one is yours.
        formal: al-maḥaṭṭa t-tāliya
      - id: are-you-getting-off
        syllables: NĀ.zil?
        arabic: نازل؟
        english: Are you getting off?
        context: Ask the person between you and the doors, and they will swap places.
        formal: hal sa-tanzil
        dependsOn: listener
        forms:
          woman:
            syllables: NAZ.la?
            arabic: نازلة؟
          group:
            syllables: naz.LĪN?
            arabic: نازلين؟
      - id: womens-carriage
        syllables: 3a.ra.BIY.yit is-say.yi.DĀT
        arabic: عربية السيدات
        english: The women's carriage
        context: Signs on the platform show where this ladies-only part of the train stops.
        formal: 3arabat as-sayyidāt
      - id: exit
        syllables: khu.RŪG
        arabic: خروج
        english: Exit, way out
        context: Follow this sign to get back up to the street.
        formal: khurūj

  - id: on-the-microbus
    title: On the microbus
    situation: You squeeze into a shared van with thirteen other people.
    outcome: ride a microbus
    words:
      - id: microbus
        syllables: mik.ru.BĀṢ
        arabic: ميكروباص
        english: Microbus (shared van)
        context: It leaves when it is full and stops wherever you ask.
        formal: ḥāfila ṣaghīra
      - id: bus
        syllables: u.tu.BĪS
        arabic: أتوبيس
        english: Bus
        context: The big public one is cheap, slow and rarely empty.
        formal: ḥāfila
      - id: terminal
        syllables: MAW.’af
        arabic: موقف
        english: Microbus terminal
        context: This is the busy yard where drivers shout out their destinations.
        formal: mawqif
      - id: get-in
        syllables: IR.kab
        arabic: اركب
        english: Get in
        context: The driver says this when your stop is on his route.
        dependsOn: listener
        forms:
          woman:
            syllables: ir.KA.bi
            arabic: اركبي
          group:
            syllables: ir.KA.bu
            arabic: اركبوا
      - id: room
        syllables: ma.KĀN
        arabic: مكان
        english: Place, free space
        context: Ask whether there is any before you climb aboard.
      - id: the-fare
        syllables: il-UG.ra
        arabic: الأجرة
        english: The fare
        context: Passengers pass it forward to the driver from hand to hand.
        formal: al-ujra
      - id: small-change
        syllables: FAK.ka
        arabic: فكة
        english: Small change
        context: Nobody ever has any, so save your coins and little notes.
        formal: nuqūd ṣaghīra
      - id: pull-over
        syllables: 3A.la GAMB
        arabic: على جنب
        english: Pull over
        context: Literally "to the side", call it out when you want to get off.
        formal: tawaqqaf jāniban

  - id: taking-the-train
    title: Taking the train
    situation: You leave Ramses station for a weekend by the sea.
    outcome: take the train and see someone off
    words:
      - id: train
        syllables: ’AṬR
        arabic: قطر
        english: Train
        context: The fast one gets you from Cairo to the coast in under three hours.
        formal: qiṭār
      - id: alexandria
        syllables: is.kin.di.RIY.ya
        arabic: إسكندرية
        english: Alexandria
        context: Cairo escapes to this Mediterranean city every summer.
        formal: al-iskandariyya
      - id: return-trip
        syllables: RĀ.yiḥ GAYY
        arabic: رايح جاي
        english: Round trip
        context: Literally "going, coming", it gets you a ticket for both ways.
        formal: dhahāban wa-iyāban
      - id: platform
        syllables: ra.ṢĪF
        arabic: رصيف
        english: Platform
        context: It is where you wait for a train, and also the pavement in the street.
      - id: bag
        syllables: SHAN.ṭa
        arabic: شنطة
        english: Bag, suitcase
        context: One word covers all your luggage, from the largest piece to a purse.
        formal: ḥaqība
      - id: let-us-go
        syllables: YAL.la
        arabic: يلا
        english: Let's go
        context: It gets people moving, and it also winds up a conversation.
        formal: hayyā
      - id: have-a-safe-trip
        syllables: TIW.ṣal bis-sa.LĀ.ma
        arabic: توصل بالسلامة
        english: Have a safe trip
        context: Say it as you wave a traveller off.
        formal: riḥla sa3īda
        reply: god-keep-you-safe
        dependsOn: listener
        forms:
          woman:
            syllables: tiw.ṢA.li bis-sa.LĀ.ma
            arabic: توصلي بالسلامة
          group:
            syllables: tiw.ṢA.lu bis-sa.LĀ.ma
            arabic: توصلوا بالسلامة
      - id: glad-you-arrived
        syllables: ḥam.DIL.la 3as-sa.LĀ.ma
        arabic: حمد الله ع السلامة
        english: Glad you've arrived safely
        context: Greet anyone with it after a journey or a stay in hospital.
        formal: ḥamdan lillāh 3alā s-salāma
        reply: god-keep-you-safe

dialogue:
  id: a-ride-downtown
  title: A ride downtown
  situation: A man flags down a cab in the rush hour.
  roles:
    - Passenger
    - Driver
  lines:
    - id: a-ride-downtown-hailing
      role: Passenger
      syllables: FĀ.ḍi YAS.ṭa?
      arabic: فاضي يا أسطى؟
      english: Are you free, driver?
    - id: a-ride-downtown-destination-question
      role: Driver
      syllables: AY.wa, RĀ.yiḥ FĒN?
      arabic: أيوه، رايح فين؟
      english: Yes. Where are you going?
    - id: a-ride-downtown-destination
      role: Passenger
      syllables: WISṬ il-BA.lad, bil-3ad.DĀD
      arabic: وسط البلد، بالعداد
      english: Downtown, on the meter.
    - id: a-ride-downtown-agreement
      role: Driver
      syllables: MĀ.shi, IR.kab
      arabic: ماشي، اركب
      english: Okay, get in.
    - id: a-ride-downtown-hurry
      role: Passenger
      syllables: bi-SUR.3a, A.na mis.TA3.gil
      arabic: بسرعة، أنا مستعجل
      english: Quickly, I'm in a hurry.
    - id: a-ride-downtown-traffic
      role: Driver
      syllables: ma3.LISH, il-KUB.ri ZAḤ.ma
      arabic: معلش، الكوبري زحمة
      english: Sorry, the bridge is jammed.
      stressException: ma3lish ends in a doubled sh that is written single, so its last syllable is stressed.
    - id: a-ride-downtown-stopping
      role: Passenger
      syllables: 3A.la GAMB HI.na, law sa.MAḤT
      arabic: على جنب هنا، لو سمحت
      english: Pull over here, please.
    - id: a-ride-downtown-arrival
      role: Driver
      syllables: ḥam.DIL.la 3as-sa.LĀ.ma
      arabic: حمد الله ع السلامة
      english: Glad you got here safely.
    - id: a-ride-downtown-arrival-reply
      role: Passenger
      syllables: al.LĀH yi.sal.LI.mak
      arabic: الله يسلمك
      english: God keep you safe.
