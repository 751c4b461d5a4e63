id: greetings
title: Greetings
icon: hand-wave
lessons:
  - id: saying-hello
    title: Saying hello
    situation: You pass a neighbour on the stairs in the morning.
    outcome: greet a neighbour
    words:
      - id: good-morning
        syllables: ṣa.BĀḤ il-KHĒR
        arabic: صباح الخير
        english: Good morning
        context: Say it to everyone you meet before noon, from the doorman to your boss.
        formal: ṣabāḥ al-khayr
        reply: good-morning-reply
      - id: good-morning-reply
        syllables: ṣa.BĀḤ in-NŪR
        arabic: صباح النور
        english: Good morning to you too
        context: When someone greets you early in the day, you wish them light in return.
        formal: ṣabāḥ an-nūr
      - id: hello
        syllables: AH.lan
        arabic: أهلا
        english: Hello
        context: A friendly opener that suits anyone, at any hour.
        formal: marḥaban
        reply: welcome-reply
      - id: how-are-you
        syllables: iz.ZAY.yak?
        arabic: إزيك؟
        english: How are you?
        context: It follows almost every greeting, and people may ask it twice.
        formal: kayfa ḥāluk
        reply: fine-thank-god
        dependsOn: listener
        forms:
          woman:
            syllables: iz.ZAY.yik?
            arabic: إزيك؟
          group:
            syllables: iz.zay.YU.ku?
            arabic: إزيكو؟
      - id: fine-thank-god
        syllables: il-ḤAM.du lil.LĀH
        arabic: الحمد لله
        english: Fine, thank God
        context: Muslims and Christians alike answer this way, on good days and bad.
        formal: al-ḥamdu lillāh
      - id: goodbye
        syllables: MA.3a s-sa.LĀ.ma
        arabic: مع السلامة
        english: Goodbye
        context: It sends the person who is leaving on their way "with safety".
        formal: ilā l-liqā’
        reply: god-keep-you-safe

  - id: catching-up
    title: Catching up
    situation: A friend stops to ask how you have been.
    outcome: say how you are doing
    words:
      - id: how-is-it-going
        syllables: 3Ā.mil ĒH?
        arabic: عامل إيه؟
        english: How's it going?
        context: Friends ask this right after a greeting, literally "doing what?".
        formal: kayfa l-ḥāl
        reply: good
        dependsOn: listener
        forms:
          woman:
            syllables: 3AM.la ĒH?
            arabic: عاملة إيه؟
          group:
            syllables: 3am.LĪN ĒH?
            arabic: عاملين إيه؟
      - id: good
        syllables: KWAY.yis
        arabic: كويس
        english: Good, well
        context: The everyday answer when someone asks after you, and mild praise for anything else.
        formal: bi-khayr
        dependsOn: speaker
        forms:
          woman:
            syllables: kway.YI.sa
            arabic: كويسة
      - id: great
        syllables: ta.MĀM
        arabic: تمام
        english: Great
        context: One word that says all is in order, whether it is your day or a plan.
        formal: mumtāz
      - id: and-you
        syllables: WIN.ta?
        arabic: وإنت؟
        english: And you?
        context: Hand the question back once you have answered it.
        formal: wa-anta
        dependsOn: listener
        forms:
          woman:
            syllables: WIN.ti?
            arabic: وإنتي؟
          group:
            syllables: WIN.tu?
            arabic: وإنتو؟
      - id: what-is-new
        syllables: akh.BĀ.rak ĒH?
        arabic: أخبارك إيه؟
        english: What's new with you?
        context: Ask it of someone you have not seen for a few days.
        formal: mā akhbāruk
        reply: everything-is-fine
        dependsOn: listener
        forms:
          woman:
            syllables: akh.BĀ.rik ĒH?
            arabic: أخبارك إيه؟
          group:
            syllables: akh.BAR.ku ĒH?
            arabic: أخباركو إيه؟
      - id: everything-is-fine
        syllables: KUL.lu ta.MĀM
        arabic: كله تمام
        english: Everything's fine
        context: It covers work, health and family in one reassuring answer.
        formal: kullu shay’ 3alā mā yurām
      - id: perfect
        syllables: MIY.ya MIY.ya
        arabic: مية مية
        english: Perfect, a hundred percent
        context: A cheerful top mark for your day or a job well done, often with a thumbs-up.
        formal: 3alā aḥsan ḥāl
      - id: so-so
        syllables: NUṢ.ṣi NUṢṢ
        arabic: نص نص
        english: So-so
        context: Literally "half half", an honest answer that invites a friend to ask more.
        formal: bayna bayn

  - id: morning-to-night
    title: Morning to night
    situation: You greet people all day, from the bakery to bedtime.
    outcome: greet people at any hour
    words:
      - id: peace-be-upon-you
        syllables: is-sa.LĀ.mu 3a.LĒ.kum
        arabic: السلام عليكم
        english: Peace be upon you
        context: The traditional Muslim greeting, heard whenever someone enters a shop or a taxi.
        formal: as-salāmu 3alaykum
        reply: peace-reply
      - id: peace-reply
        syllables: wi 3a.LĒ.kum is-sa.LĀM
        arabic: وعليكم السلام
        english: And upon you be peace
        context: The traditional Muslim greeting is always returned, even to a stranger.
        formal: wa-3alaykumu s-salām
      - id: lovely-morning
        syllables: ṣa.BĀḤ il-FULL
        arabic: صباح الفل
        english: A lovely morning to you
        context: Wish the baker a day that starts with jasmine and you will get a smile.
        formal: ṣabāḥ al-khayr
        reply: good-morning-reply
      - id: good-evening
        syllables: ma.SĀ’ il-KHĒR
        arabic: مساء الخير
        english: Good evening
        context: This greeting takes over in the afternoon and lasts until bedtime.
        formal: masā’ al-khayr
        reply: good-evening-reply
      - id: good-evening-reply
        syllables: ma.SĀ’ in-NŪR
        arabic: مساء النور
        english: Good evening to you too
        context: Greeted late in the day, you again answer by wishing light.
        formal: masā’ an-nūr
      - id: good-night
        syllables: TIṢ.baḥ 3A.la KHĒR
        arabic: تصبح على خير
        english: Good night
        context: Said on parting late or going to bed, it hopes the other person wakes up well.
        formal: tuṣbiḥ 3alā khayr
        reply: good-night-reply
        dependsOn: listener
        forms:
          woman:
            syllables: tiṣ.BA.ḥi 3A.la KHĒR
            arabic: تصبحي على خير
          group:
            syllables: tiṣ.BA.ḥu 3A.la KHĒR
            arabic: تصبحوا على خير
      - id: good-night-reply
        syllables: WIN.ta min AH.lu
        arabic: وإنت من أهله
        english: Good night to you too
        context: The set answer at bedtime, which returns the wish for a happy waking.
        formal: wa-anta min ahlih
        dependsOn: listener
        forms:
          woman:
            syllables: WIN.ti min AH.lu
            arabic: وإنتي من أهله
          group:
            syllables: WIN.tu min AH.lu
            arabic: وإنتو من أهله
      - id: bye
        syllables: sa.LĀM
        arabic: سلام
        english: Bye (casual)
        context: Friends end a chat or a phone call with this one word for peace.
        formal: wadā3an

  - id: being-polite
    title: Being polite
    situation: You squeeze through a busy shop and need a little help.
    outcome: ask, thank and apologise politely
    words:
      - id: thank-you
        syllables: SHUK.ran
        arabic: شكرا
        english: Thank you
        context: With a hand on your chest, it also turns down an offer kindly.
        reply: you-are-welcome
      - id: you-are-welcome
        syllables: il-3AFW
        arabic: العفو
        english: You're welcome
        context: Answer this when someone thanks you for a small favour.
        formal: 3afwan
      - id: please
        syllables: min FAḌ.lak
        arabic: من فضلك
        english: Please
        context: Add it to the start or the end of any request.
        formal: min faḍlika
        dependsOn: listener
        forms:
          woman:
            syllables: min FAḌ.lik
            arabic: من فضلك
          group:
            syllables: min faḍ.LU.ku
            arabic: من فضلكو
      - id: excuse-me
        syllables: law sa.MAḤT
        arabic: لو سمحت
        english: Excuse me (to get attention)
        context: This is how you call a waiter or stop a passer-by.
        dependsOn: listener
        forms:
          woman:
            syllables: law sa.MAḤ.ti
            arabic: لو سمحتي
          group:
            syllables: law sa.MAḤ.tu
            arabic: لو سمحتوا
      - id: with-your-permission
        syllables: BA3D IZ.nak
        arabic: بعد إذنك
        english: With your permission
        context: Say it as you squeeze past someone or step out of a room.
        formal: ba3da idhnika
        reply: come-in
        dependsOn: listener
        forms:
          woman:
            syllables: BA3D IZ.nik
            arabic: بعد إذنك
          group:
            syllables: BA3D iz.NU.ku
            arabic: بعد إذنكو
      - id: sorry
        syllables: Ā.sif
        arabic: آسف
        english: Sorry
        context: A real apology, for stepping on a foot or forgetting a promise.
        reply: do-not-worry-about-it
        dependsOn: speaker
        forms:
          woman:
            syllables: AS.fa
            arabic: آسفة
      - id: never-mind
        syllables: ma3.LISH
        arabic: معلش
        english: Never mind
        context: Egypt's all-purpose comfort, for a spilled drink, a long wait or a bad day.
        formal: lā ba’s
        stressException: The word ends in a doubled sh that is written single, so its last syllable is stressed.
      - id: do-not-worry-about-it
        syllables: WA.la YHIM.mak
        arabic: ولا يهمك
        english: No need to apologise
        context: The gracious answer when someone says sorry, literally "don't let it concern you".
        formal: lā 3alayk
        dependsOn: listener
        forms:
          woman:
            syllables: WA.la YHIM.mik
            arabic: ولا يهمك
          group:
            syllables: WA.la yhim.MU.ku
            arabic: ولا يهمكو

  - id: welcoming-a-guest
    title: Welcoming a guest
    situation: The doorbell rings and you have a visitor.
    outcome: welcome a guest at the door
    words:
      - id: who
        syllables: MĪN?
        arabic: مين؟
        english: Who?
        context: Call it through the door when the bell rings.
        formal: man
      - id: 'yes'
        syllables: AY.wa
        arabic: أيوه
        english: 'Yes'
        context: It agrees with someone, and also shows that you are listening.
        formal: na3am
      - id: 'no'
        syllables: LA’
        arabic: لأ
        english: 'No'
        context: Cut it off sharply with a catch in the throat, and soften it with thanks.
        formal: lā
      - id: come-in
        syllables: it.FAḌ.ḍal
        arabic: اتفضل
        english: Come in, go ahead
        context: 'Say it whenever you offer something: a doorway, a seat or money.'
        formal: tafaḍḍal
        reply: thank-you
        dependsOn: listener
        forms:
          woman:
            syllables: it.faḍ.ḌA.li
            arabic: اتفضلي
          group:
            syllables: it.faḍ.ḌA.lu
            arabic: اتفضلوا
      - id: welcome
        syllables: AH.lan wa SAH.lan
        arabic: أهلا وسهلا
        english: Welcome!
        context: A host says it with open arms, and often repeats it all through the visit.
        reply: welcome-reply
      - id: welcome-reply
        syllables: AH.lan BĪK
        arabic: أهلا بيك
        english: Hello to you too
        context: The guest's answer to a warm greeting at the door.
        formal: ahlan bik
        dependsOn: listener
        forms:
          woman:
            syllables: AH.lan BĪ.ki
            arabic: أهلا بيكي
          group:
            syllables: AH.lan BĪ.ku
            arabic: أهلا بيكو
      - id: you-light-up-the-place
        syllables: naw.WART
        arabic: نورت
        english: You've lit up the place
        context: Hosts pay this compliment to a guest who has just walked in.
        formal: sharrafta
        reply: the-light-is-yours
        dependsOn: listener
        forms:
          woman:
            syllables: naw.WAR.ti
            arabic: نورتي
          group:
            syllables: naw.WAR.tu
            arabic: نورتوا
      - id: the-light-is-yours
        syllables: da NŪ.rak
        arabic: ده نورك
        english: The light is yours
        context: When a host says that you brighten the house, give the credit back.
        formal: hādhā nūruk
        dependsOn: listener
        forms:
          woman:
            syllables: da NŪ.rik
            arabic: ده نورك
          group:
            syllables: da NUR.ku
            arabic: ده نوركو

dialogue:
  id: at-the-door
  title: At the door
  situation: A young man visits the elderly couple next door, and the wife answers.
  roles:
    - Neighbour
    - Host
  lines:
    - id: at-the-door-greeting
      role: Neighbour
      syllables: ṣa.BĀḤ il-KHĒR!
      arabic: صباح الخير!
      english: Good morning!
    - id: at-the-door-greeting-reply
      role: Host
      syllables: ṣa.BĀḤ in-NŪR! iz.ZAY.yak?
      arabic: صباح النور! إزيك؟
      english: Good morning! How are you?
    - id: at-the-door-asking-back
      role: Neighbour
      syllables: il-ḤAM.du lil.LĀH, WIN.ti?
      arabic: الحمد لله، وإنتي؟
      english: Fine, thank God. And you?
    - id: at-the-door-invitation
      role: Host
      syllables: kway.YI.sa, it.FAḌ.ḍal!
      arabic: كويسة، اتفضل!
      english: I'm well. Come in!
    - id: at-the-door-thanks
      role: Neighbour
      syllables: SHUK.ran, akh.BĀ.rik ĒH?
      arabic: شكرا، أخبارك إيه؟
      english: Thank you. What's new with you?
    - id: at-the-door-compliment
      role: Host
      syllables: KUL.lu ta.MĀM, naw.WART!
      arabic: كله تمام، نورت!
      english: Everything's fine. You've lit up the place!
    - id: at-the-door-compliment-reply
      role: Neighbour
      syllables: da NŪ.rik!
      arabic: ده نورك!
      english: The light is yours!
