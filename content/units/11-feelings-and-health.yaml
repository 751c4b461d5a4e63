id: feelings-and-health
title: Feelings, health and help
icon: heart-pulse
lessons:
  - id: how-you-feel
    title: How you feel
    situation: A friend notices that you are not yourself today.
    outcome: say how you feel
    words:
      - id: what-is-wrong
        syllables: MĀ.lak?
        arabic: مالك؟
        english: What's wrong?
        context: Ask it softly when a friend has gone quiet.
        formal: mā bik
        dependsOn: listener
        forms:
          woman:
            syllables: MĀ.lik?
            arabic: مالك؟
          group:
            syllables: MAL.ku?
            arabic: مالكو؟
      - id: happy
        syllables: mab.SŪṬ
        arabic: مبسوط
        english: Happy
        context: Hosts will ask whether you are, and this is the answer they hope for.
        formal: sa3īd
        dependsOn: speaker
        forms:
          woman:
            syllables: mab.SŪ.ṭa
            arabic: مبسوطة
      - id: upset
        syllables: za3.LĀN
        arabic: زعلان
        english: Upset, sad
        context: The hurt you feel when someone you care about lets you down.
        formal: ḥazīn
        dependsOn: speaker
        forms:
          woman:
            syllables: za3.LĀ.na
            arabic: زعلانة
      - id: tired
        syllables: ta3.BĀN
        arabic: تعبان
        english: Tired
        context: It covers both needing sleep and feeling under the weather.
        formal: mut3ab
        dependsOn: speaker
        forms:
          woman:
            syllables: ta3.BĀ.na
            arabic: تعبانة
      - id: worried
        syllables: ’al.’ĀN
        arabic: قلقان
        english: Worried
        context: How you feel when someone is late and not answering the phone.
        formal: qaliq
        dependsOn: speaker
        forms:
          woman:
            syllables: ’al.’Ā.na
            arabic: قلقانة
      - id: fed-up
        syllables: zah.’ĀN
        arabic: زهقان
        english: Bored, fed up
        context: How you feel after two hours in the same queue.
        formal: ḍajir
        dependsOn: speaker
        forms:
          woman:
            syllables: zah.’Ā.na
            arabic: زهقانة
      - id: why
        syllables: LĒH?
        arabic: ليه؟
        english: Why?
        context: Ask it to hear the reason behind a long face.
        formal: limādhā
      - id: do-not-worry
        syllables: ma.ti’.LA’SH
        arabic: متقلقش
        english: Don't worry
        context: It tells an anxious friend that things will be taken care of.
        formal: lā taqlaq
        dependsOn: listener
        forms:
          woman:
            syllables: ma.ti’.la.’ĪSH
            arabic: متقلقيش
          group:
            syllables: ma.ti’.la.’ŪSH
            arabic: متقلقوش

  - id: feeling-ill
    title: Feeling ill
    situation: You wake up unwell and the family wants every detail.
    outcome: describe your symptoms
    words:
      - id: ill
        syllables: 3ay.YĀN
        arabic: عيان
        english: Ill
        context: Say this and soup will arrive, with advice from every aunt.
        formal: marīḍ
        dependsOn: speaker
        forms:
          woman:
            syllables: 3ay.YĀ.na
            arabic: عيانة
      - id: a-cold
        syllables: BARD
        arabic: برد
        english: A cold
        context: It brings a runny nose, and everyone will blame the fan.
        formal: zukām
      - id: headache
        syllables: ṣu.DĀ3
        arabic: صداع
        english: Headache
        context: Put "I have" before it after a long day of sun and car horns.
      - id: fever
        syllables: su.khu.NIY.ya
        arabic: سخونية
        english: Fever
        context: A hand on your forehead will confirm it.
        formal: ḥummā
      - id: cough
        syllables: KUḤ.ḥa
        arabic: كحة
        english: Cough
        context: Dusty days bring it on, and guava-leaf tea is the home cure.
        formal: su3āl
      - id: my-stomach-hurts
        syllables: BAṬ.ni btiw.GA3.ni
        arabic: بطني بتوجعني
        english: My stomach hurts
        context: Say it when something you ate has disagreed with you.
        formal: baṭnī yu’limunī
        reply: get-well-soon
      - id: thirsty
        syllables: 3aṭ.SHĀN
        arabic: عطشان
        english: Thirsty
        context: Say it and someone will run for a glass of water.
        dependsOn: speaker
        forms:
          woman:
            syllables: 3aṭ.SHĀ.na
            arabic: عطشانة
      - id: get-well-soon
        syllables: sa.LAM.tak
        arabic: سلامتك
        english: Get well soon
        context: Say it the moment anyone mentions an ache or an illness.
        formal: shafāka llāh
        reply: god-keep-you-safe
        dependsOn: listener
        forms:
          woman:
            syllables: sa.LAM.tik
            arabic: سلامتك
          group:
            syllables: sa.la.MIT.ku
            arabic: سلامتكو

  - id: at-the-pharmacy
    title: At the pharmacy
    situation: You ask the pharmacist for something that will help.
    outcome: buy medicine and understand the dose
    words:
      - id: i-need
        syllables: miḥ.TĀG
        arabic: محتاج
        english: I need
        context: Stronger than wanting, it goes before what you cannot do without.
        formal: aḥtāj
        dependsOn: speaker
        forms:
          woman:
            syllables: miḥ.TĀ.ga
            arabic: محتاجة
      - id: medicine
        syllables: DA.wa
        arabic: دوا
        english: Medicine
        context: Name your symptom after it and the pharmacist will find the right box.
        formal: dawā’
      - id: painkiller
        syllables: mu.SAK.kin
        arabic: مسكن
        english: Painkiller
        context: Ask for this when your head or your tooth is throbbing.
      - id: prescription
        syllables: ru.SHIT.ta
        arabic: روشتة
        english: Prescription
        context: The doctor's scribbled note that only a pharmacist can read.
        formal: waṣfa ṭibbiyya
      - id: allergy
        syllables: ḥa.sa.SIY.ya
        arabic: حساسية
        english: Allergy
        context: Mention it first if nuts or penicillin make you ill.
        formal: ḥassāsiyya
      - id: twice-a-day
        syllables: mar.ri.TĒN fil-YŌM
        arabic: مرتين في اليوم
        english: Twice a day
        context: The pharmacist draws two strokes on the box, for morning and night.
        formal: marratayn fī l-yawm
      - id: after-meals
        syllables: BA3D il-AKL
        arabic: بعد الأكل
        english: After meals
        context: The instruction for pills that should not go on an empty stomach.
        formal: ba3da l-akl
      - id: better
        syllables: AḤ.san
        arabic: أحسن
        english: Better
        context: The answer everyone hopes for when they ring to check on you.
        formal: afḍal

  - id: getting-help
    title: Getting help
    situation: Something has gone wrong and you need people to act.
    outcome: get help in an emergency
    words:
      - id: help-me
        syllables: sa.3ID.ni
        arabic: ساعدني
        english: Help me (with a task)
        context: Add a "please" and use it for a heavy bag or a confusing form.
        formal: sā3idnī
        dependsOn: listener
        forms:
          woman:
            syllables: sa3.DĪ.ni
            arabic: ساعديني
          group:
            syllables: sa3.DŪ.ni
            arabic: ساعدوني
      - id: help
        syllables: il.ḥa.’Ū.ni!
        arabic: الحقوني!
        english: Help! (emergency)
        context: Shout it only in real danger, because the whole street will come running.
        formal: an-najda
      - id: problem
        syllables: mush.KI.la
        arabic: مشكلة
        english: Problem
        context: Put "I have" before it to explain that something has gone wrong.
      - id: ambulance
        syllables: is.3ĀF
        arabic: إسعاف
        english: Ambulance
        context: Dial 123 to have one sent.
      - id: hospital
        syllables: mus.TASH.fa
        arabic: مستشفى
        english: Hospital
        context: Ask a driver for the nearest one if someone is badly hurt.
      - id: the-police
        syllables: il-bu.LĪS
        arabic: البوليس
        english: The police
        context: Dial 122 to reach them, or look for a white uniform in summer.
        formal: ash-shurṭa
      - id: i-lost-my-passport
        syllables: bas.BŌ.ri ḌĀ3
        arabic: باسبوري ضاع
        english: I lost my passport
        context: Say it at the police station when your travel document has gone missing.
        formal: ḍā3a jawāz safarī
      - id: leave-me-alone
        syllables: SIB.ni f-ḤĀ.li
        arabic: سيبني في حالي
        english: Leave me alone
        context: Say it loudly to someone who is pestering you, and bystanders will step in.
        formal: da3nī wa-sha’nī
        dependsOn: listener
        forms:
          woman:
            syllables: si.BĪ.ni f-ḤĀ.li
            arabic: سيبيني في حالي
          group:
            syllables: si.BŪ.ni f-ḤĀ.li
            arabic: سيبوني في حالي

  - id: kind-words
    title: Kind words
    situation: You see someone dear after too long, and make up for it.
    outcome: tell people that you care
    words:
      - id: i-missed-you
        syllables: wa.ḥash.TI.ni
        arabic: وحشتني
        english: I've missed you
        context: Friends and family say it even after a week apart.
        formal: ishtaqtu ilayk
        reply: i-missed-you-more
        dependsOn: listener
        forms:
          woman:
            syllables: wa.ḥash.TĪ.ni
            arabic: وحشتيني
          group:
            syllables: wa.ḥash.TŪ.ni
            arabic: وحشتوني
      - id: i-missed-you-more
        syllables: WIN.ta AK.tar
        arabic: وإنت أكتر
        english: I've missed you more
        context: When someone says that your absence was hard, outdo them.
        formal: wa-anta akthar
        dependsOn: listener
        forms:
          woman:
            syllables: WIN.ti AK.tar
            arabic: وإنتي أكتر
          group:
            syllables: WIN.tu AK.tar
            arabic: وإنتو أكتر
      - id: my-dear
        syllables: ḥa.BĪ.bi
        arabic: حبيبي
        english: My dear
        context: It is for partners, children and friends of your own sex.
        dependsOn: listener
        forms:
          woman:
            syllables: ḥa.BIB.ti
            arabic: حبيبتي
          group:
            syllables: ḥa.BAY.bi
            arabic: حبايبي
      - id: i-love-you
        syllables: ba.ḤIB.bak
        arabic: باحبك
        english: I love you
        context: You will hear it in nearly every song on the radio.
        formal: uḥibbuk
        dependsOn: listener
        forms:
          woman:
            syllables: ba.ḤIB.bik
            arabic: باحبك
          group:
            syllables: ba.ḥib.BU.ku
            arabic: باحبكو
      - id: do-not-be-upset
        syllables: ma.tiz.3ALSH
        arabic: متزعلش
        english: Don't be upset
        context: It comforts a friend, and it is also how many apologies begin.
        formal: lā taḥzan
        reply: no-harm-done
        dependsOn: listener
        forms:
          woman:
            syllables: ma.tiz.3a.LĪSH
            arabic: متزعليش
          group:
            syllables: ma.tiz.3a.LŪSH
            arabic: متزعلوش
      - id: no-harm-done
        syllables: ḤA.ṣal KHĒR
        arabic: حصل خير
        english: No harm done
        context: Literally "good happened", it puts a quarrel or a mishap behind you.
        formal: lā ḍarar
      - id: take-care
        syllables: KHAL.li BĀ.lak
        arabic: خلي بالك
        english: Take care
        context: Parents call it down the stairs every time you leave the house.
        formal: intabih li-nafsik
        dependsOn: listener
        forms:
          woman:
            syllables: KHAL.li BĀ.lik
            arabic: خلي بالك
          group:
            syllables: KHAL.lu BAL.ku
            arabic: خلوا بالكو
      - id: god-keep-you
        syllables: rab.BI.na ykhal.LĪK
        arabic: ربنا يخليك
        english: Bless you, that's so kind
        context: Heartfelt thanks that ask God to give someone a long life.
        formal: ḥafiẓaka llāh
        dependsOn: listener
        forms:
          woman:
            syllables: rab.BI.na ykhal.LĪ.ki
            arabic: ربنا يخليكي
          group:
            syllables: rab.BI.na ykhal.LĪ.ku
            arabic: ربنا يخليكو

dialogue:
  id: something-for-a-cold
  title: Something for a cold
  situation: A woman asks the man behind the pharmacy counter for advice.
  roles:
    - Customer
    - Pharmacist
  lines:
    - id: something-for-a-cold-symptoms
      role: Customer
      syllables: 3AN.di BAR.di w-ṣu.DĀ3
      arabic: عندي برد وصداع
      english: I have a cold and a headache.
    - id: something-for-a-cold-fever-question
      role: Pharmacist
      syllables: sa.LAM.tik! FĪH su.khu.NIY.ya?
      arabic: سلامتك! فيه سخونية؟
      english: Get well soon! Is there any fever?
    - id: something-for-a-cold-request
      role: Customer
      syllables: LA’, miḥ.TĀ.ga mu.SAK.kin BASS
      arabic: لأ، محتاجة مسكن بس
      english: No, I just need a painkiller.
    - id: something-for-a-cold-allergy-question
      role: Pharmacist
      syllables: 3AN.dik ḥa.sa.SIY.ya?
      arabic: عندك حساسية؟
      english: Do you have an allergy?
    - id: something-for-a-cold-allergy
      role: Customer
      syllables: LA’, ma.3an.DĪSH
      arabic: لأ، معنديش
      english: No, I don't.
    - id: something-for-a-cold-dose
      role: Pharmacist
      syllables: DA mar.ri.TĒN fil-YŌM
      arabic: ده مرتين في اليوم
      english: Take this twice a day.
    - id: something-for-a-cold-dose-question
      role: Customer
      syllables: BA3D il-AKL?
      arabic: بعد الأكل؟
      english: After meals?
    - id: something-for-a-cold-reassurance
      role: Pharmacist
      syllables: AY.wa, ma.ti’.la.’ĪSH
      arabic: أيوه، متقلقيش
      english: Yes. Don't worry.
    - id: something-for-a-cold-thanks
      role: Customer
      syllables: SHUK.ran, rab.BI.na ykhal.LĪK
      arabic: شكرا، ربنا يخليك
      english: Thank you, that's so kind.
