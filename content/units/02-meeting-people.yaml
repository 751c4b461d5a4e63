id: meeting-people
title: Meeting people
icon: account-multiple
lessons:
  - id: names
    title: Swapping names
    situation: You meet someone new at a friend's party.
    outcome: introduce yourself
    words:
      - id: i
        syllables: A.na
        arabic: أنا
        english: I
        context: Follow it straight with a name or a feeling, since no word for "am" is needed.
      - id: you
        syllables: IN.ta
        arabic: إنت
        english: You (informal)
        context: The familiar way to address friends, children and people of the same age.
        formal: anta
        dependsOn: listener
        forms:
          woman:
            syllables: IN.ti
            arabic: إنتي
          group:
            syllables: IN.tu
            arabic: إنتو
      - id: what-is-your-name
        syllables: IS.mak ĒH?
        arabic: اسمك إيه؟
        english: What's your name?
        context: The first thing to ask a new friend, with the question word at the end.
        formal: mā smuk
        reply: my-name-is
        dependsOn: listener
        forms:
          woman:
            syllables: IS.mik ĒH?
            arabic: اسمك إيه؟
      - id: my-name-is
        syllables: IS.mi
        arabic: اسمي
        english: My name is…
        context: Start with this as you shake hands and introduce yourself.
      - id: honoured-to-meet-you
        syllables: it.shar.RAF.na
        arabic: اتشرفنا
        english: Honoured to meet you
        context: Say it as soon as a new acquaintance has been introduced.
        formal: tasharrafnā
        reply: the-honour-is-mine
      - id: the-honour-is-mine
        syllables: ish-SHA.raf LIY.ya
        arabic: الشرف ليا
        english: The honour is mine
        context: The courteous answer when someone says it is a privilege to know you.
        formal: ash-sharaf lī
      - id: nice-meeting-you
        syllables: FUR.ṣa sa.3Ī.da
        arabic: فرصة سعيدة
        english: It was nice meeting you
        context: Literally "a happy chance", it rounds off a first conversation.
        formal: sa3idtu bi-liqā’ik
        reply: the-pleasure-is-mine
      - id: the-pleasure-is-mine
        syllables: A.na AS.3ad
        arabic: أنا أسعد
        english: I'm even happier to have met you
        context: The set answer when a new acquaintance calls your meeting a lucky chance.
        formal: anā l-as3ad

  - id: where-you-are-from
    title: Where you're from
    situation: Someone hears your accent and is curious.
    outcome: say where you are from
    words:
      - id: where-are-you-from
        syllables: IN.ta MNĒN?
        arabic: إنت منين؟
        english: Where are you from?
        context: Expect this from every taxi driver who hears your accent.
        formal: min ayna anta
        reply: i-am-from
        dependsOn: listener
        forms:
          woman:
            syllables: IN.ti MNĒN?
            arabic: إنتي منين؟
          group:
            syllables: IN.tu MNĒN?
            arabic: إنتو منين؟
      - id: i-am-from
        syllables: A.na min
        arabic: أنا من
        english: I'm from…
        context: Finish the sentence with your country or your home town.
      - id: egypt
        syllables: MAṢR
        arabic: مصر
        english: Egypt
        context: People use this one name for both the country and its capital.
        formal: miṣr
      - id: america
        syllables: am.RĪ.ka
        arabic: أمريكا
        english: America
        context: The everyday name for the United States.
        formal: amrīkā
      - id: england
        syllables: in.gil.TI.ra
        arabic: إنجلترا
        english: England
        context: Mention London's country and the talk will soon turn to football.
        formal: injiltirā
      - id: egyptian
        syllables: MAṢ.ri
        arabic: مصري
        english: Egyptian (person)
        context: Speak well enough and people will joke that you have become one.
        formal: miṣrī
        dependsOn: speaker
        forms:
          woman:
            syllables: maṣ.RIY.ya
            arabic: مصرية
      - id: foreigner
        syllables: ag.NA.bi
        arabic: أجنبي
        english: Foreigner
        context: A neutral word for anyone from abroad, heard at museum ticket windows.
        formal: ajnabī
        dependsOn: speaker
        forms:
          woman:
            syllables: ag.na.BIY.ya
            arabic: أجنبية
      - id: first-time
        syllables: AW.wil MAR.ra
        arabic: أول مرة
        english: First time
        context: Tell people this about your visit and the sightseeing tips will pour in.
        formal: awwal marra

  - id: keeping-up
    title: Keeping up
    situation: The conversation gets too fast for you.
    outcome: ask someone to slow down and explain
    words:
      - id: do-you-speak-arabic
        syllables: bi.tit.KAL.lim 3A.ra.bi?
        arabic: بتتكلم عربي؟
        english: Do you speak Arabic?
        context: You will hear this, with delight, as soon as you greet someone in their language.
        formal: hal tatakallam al-3arabiyya
        dependsOn: listener
        forms:
          woman:
            syllables: bi.tit.kal.LI.mi 3A.ra.bi?
            arabic: بتتكلمي عربي؟
          group:
            syllables: bi.tit.kal.LI.mu 3A.ra.bi?
            arabic: بتتكلموا عربي؟
      - id: a-little
        syllables: shu.WAY.ya
        arabic: شوية
        english: A little
        context: 'A modest amount of anything: language, sugar or time.'
        formal: qalīlan
      - id: i-am-learning
        syllables: bat.3AL.lim
        arabic: باتعلم
        english: I'm learning
        context: Tell people you are still a beginner and they will gladly become your teachers.
        formal: ata3allam
      - id: english
        syllables: in.gi.LĪ.zi
        arabic: إنجليزي
        english: English (language)
        context: The language to ask for when your Arabic runs out.
        formal: al-injilīziyya
      - id: i-do-not-understand
        syllables: mish FĀ.him
        arabic: مش فاهم
        english: I don't understand
        context: Admit that you are lost and most people will try simpler words.
        formal: lā afham
        dependsOn: speaker
        forms:
          woman:
            syllables: mish FAH.ma
            arabic: مش فاهمة
      - id: what-does-it-mean
        syllables: YA3.ni ĒH?
        arabic: يعني إيه؟
        english: What does that mean?
        context: Put any new word after this question to have it explained.
        formal: mā ma3nā hādhā
      - id: again
        syllables: TĀ.ni
        arabic: تاني
        english: Again
        context: Say it with a "please" to hear something one more time.
        formal: marra ukhrā
      - id: slowly
        syllables: bir-RĀ.ḥa
        arabic: بالراحة
        english: Slowly, gently
        context: It works on fast talkers and fast drivers alike.
        formal: bi-buṭ’

  - id: work-and-study
    title: Work and study
    situation: A friend's father asks what you do for a living.
    outcome: talk about your job
    words:
      - id: you-polite
        syllables: ḥaḍ.RI.tak
        arabic: حضرتك
        english: You (respectful)
        context: Address elders, officials and your in-laws this way.
        formal: ḥaḍratuk
        dependsOn: listener
        forms:
          woman:
            syllables: ḥaḍ.RI.tik
            arabic: حضرتك
          group:
            syllables: ḥa.ḍa.RAT.ku
            arabic: حضراتكو
      - id: what-do-you-do
        syllables: bi.tish.TA.ghal ĒH?
        arabic: بتشتغل إيه؟
        english: What's your job?
        context: A normal question about someone's living, even minutes after meeting.
        formal: mādhā ta3mal
        dependsOn: listener
        forms:
          woman:
            syllables: bi.tish.TA.gha.li ĒH?
            arabic: بتشتغلي إيه؟
          group:
            syllables: bi.tish.TA.gha.lu ĒH?
            arabic: بتشتغلوا إيه؟
      - id: work
        syllables: SHUGHL
        arabic: شغل
        english: Work, a job
        context: It is both what you do all day and the place where you do it.
        formal: 3amal
      - id: teacher
        syllables: mu.DAR.ris
        arabic: مدرس
        english: Teacher
        context: Say this if you spend your days in front of a class.
        dependsOn: speaker
        forms:
          woman:
            syllables: mu.dar.RI.sa
            arabic: مدرسة
      - id: doctor
        syllables: duk.TŌR
        arabic: دكتور
        english: Doctor
        context: Physicians, pharmacists and professors all get this title.
        formal: ṭabīb
        dependsOn: speaker
        forms:
          woman:
            syllables: duk.TŌ.ra
            arabic: دكتورة
      - id: engineer
        syllables: mu.HAN.dis
        arabic: مهندس
        english: Engineer
        context: A much-admired profession, which takes in architects and programmers.
        dependsOn: speaker
        forms:
          woman:
            syllables: mu.han.DI.sa
            arabic: مهندسة
      - id: student
        syllables: ṬĀ.lib
        arabic: طالب
        english: Student
        context: Say it with your university card in hand for cheaper museum tickets.
        dependsOn: speaker
        forms:
          woman:
            syllables: ṭa.LI.ba
            arabic: طالبة
            stressException: A formal borrowing that keeps the stress it had before its first vowel shortened.
        doubt: The feminine is heard both as ṭaliba and as ṭalba; check which to teach.
      - id: here
        syllables: HI.na
        arabic: هنا
        english: Here
        context: Point at the ground, the city or the whole country as you say it.
        formal: hunā

  - id: introducing-friends
    title: Introducing friends
    situation: You bring two friends along and introduce them.
    outcome: introduce your friends
    words:
      - id: this-masculine
        syllables: DA
        arabic: ده
        english: This (masculine)
        context: Use it to present a man, or to point at something you cannot name.
        formal: hādhā
      - id: this-feminine
        syllables: DI
        arabic: دي
        english: This (feminine)
        context: Use it to present a woman, and for most things whose name ends in "a".
        formal: hādhihi
      - id: my-friend-male
        syllables: ṢAḤ.bi
        arabic: صاحبي
        english: My friend (male)
        context: A man says it of his mate, but from a woman it can suggest a boyfriend.
        formal: ṣadīqī
      - id: my-friend-female
        syllables: ṣaḥ.BI.ti
        arabic: صاحبتي
        english: My friend (female)
        context: A woman says it of her pal, but from a man it can suggest a girlfriend.
        formal: ṣadīqatī
      - id: he
        syllables: HUW.wa
        arabic: هو
        english: He
        context: It stands for a man, or for any masculine thing.
        formal: huwa
      - id: she
        syllables: HIY.ya
        arabic: هي
        english: She
        context: It stands for a woman, or for any feminine thing.
        formal: hiya
      - id: we
        syllables: IḤ.na
        arabic: إحنا
        english: We
        context: Use it to speak for yourself and whoever came with you.
        formal: naḥnu
      - id: together
        syllables: MA.3a BA3Ḍ
        arabic: مع بعض
        english: Together
        context: It tells people that you came, study or work as a pair.
        formal: ma3an

dialogue:
  id: at-a-party
  title: At a party
  situation: A man from Cairo meets a woman who is visiting Egypt.
  roles:
    - Local
    - Visitor
  lines:
    - id: at-a-party-origin-question
      role: Local
      syllables: AH.lan! IN.ti MNĒN?
      arabic: أهلا! إنتي منين؟
      english: Hello! Where are you from?
    - id: at-a-party-origin
      role: Visitor
      syllables: A.na min in.gil.TI.ra
      arabic: أنا من إنجلترا
      english: I'm from England.
    - id: at-a-party-surprise
      role: Local
      syllables: bi.tit.kal.LI.mi 3A.ra.bi KWAY.yis!
      arabic: بتتكلمي عربي كويس!
      english: You speak Arabic well!
    - id: at-a-party-modesty
      role: Visitor
      syllables: shu.WAY.ya, A.na bat.3AL.lim
      arabic: شوية، أنا باتعلم
      english: A little. I'm learning.
    - id: at-a-party-job-question
      role: Local
      syllables: bi.tish.TA.gha.li ĒH?
      arabic: بتشتغلي إيه؟
      english: What's your job?
    - id: at-a-party-job
      role: Visitor
      syllables: A.na mu.dar.RI.sa, WIN.ta?
      arabic: أنا مدرسة، وإنت؟
      english: I'm a teacher. And you?
    - id: at-a-party-parting
      role: Local
      syllables: mu.HAN.dis, FUR.ṣa sa.3Ī.da!
      arabic: مهندس، فرصة سعيدة!
      english: An engineer. It was nice meeting you!
    - id: at-a-party-parting-reply
      role: Visitor
      syllables: A.na AS.3ad!
      arabic: أنا أسعد!
      english: I'm even happier to have met you!
