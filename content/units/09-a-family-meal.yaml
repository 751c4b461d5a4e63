id: a-family-meal
title: A meal with the family
icon: silverware-fork-knife
lessons:
  - id: sitting-down
    title: Sitting down to eat
    situation: Your hosts call everyone to the table.
    outcome: take your seat at a family table
    words:
      - id: hungry
        syllables: ga.3ĀN
        arabic: جعان
        english: Hungry
        context: Arrive this way, because there will be food for twice as many people.
        formal: jā’i3
        dependsOn: speaker
        forms:
          woman:
            syllables: ga.3Ā.na
            arabic: جعانة
      - id: the-food-is-ready
        syllables: il-AK.li GĀ.hiz
        arabic: الأكل جاهز
        english: The food is ready
        context: This call from the kitchen brings everyone to the table.
        formal: aṭ-ṭa3ām jāhiz
      - id: sit-down
        syllables: U’.3ud
        arabic: اقعد
        english: Sit down
        context: Your host says it while pulling out the best chair for you.
        formal: ijlis
        dependsOn: listener
        forms:
          woman:
            syllables: u’.3U.di
            arabic: اقعدي
          group:
            syllables: u’.3U.du
            arabic: اقعدوا
      - id: make-yourself-at-home
        syllables: il-BĒT BĒ.tak
        arabic: البيت بيتك
        english: Make yourself at home
        context: Hosts say it to put a shy guest at ease.
        formal: al-bayt baytuk
        reply: thank-you
        dependsOn: listener
        forms:
          woman:
            syllables: il-BĒT BĒ.tik
            arabic: البيت بيتك
          group:
            syllables: il-BĒT BIT.ku
            arabic: البيت بيتكو
      - id: in-the-name-of-god
        syllables: bis.mil.LĀH
        arabic: بسم الله
        english: In the name of God
        context: Muslims say it before the first bite, and to invite others to start.
      - id: breakfast
        syllables: fi.ṬĀR
        arabic: فطار
        english: Breakfast
        context: The first meal of the day, which in Ramadan comes at sunset.
        formal: faṭūr
      - id: lunch
        syllables: GHA.da
        arabic: غدا
        english: Lunch
        context: The main meal, often served as late as four or five.
        formal: ghadā’
      - id: supper
        syllables: 3A.sha
        arabic: عشا
        english: Supper
        context: A light late meal of bread, cheese and eggs.
        formal: 3ashā’

  - id: on-the-table
    title: What's on the table
    situation: Dish after dish comes out of the kitchen.
    outcome: name the dishes at a family lunch
    words:
      - id: rice
        syllables: RUZZ
        arabic: رز
        english: Rice
        context: It is cooked with golden bits of vermicelli and heaped on your plate.
        formal: aruzz
      - id: chicken
        syllables: fi.RĀKH
        arabic: فراخ
        english: Chicken
        context: The bird comes roasted or fried, and the guest gets the biggest piece.
        formal: dajāj
      - id: meat
        syllables: LAḤ.ma
        arabic: لحمة
        english: Meat
        context: Serving beef or lamb is how a family honours a guest.
        formal: laḥm
      - id: fish
        syllables: SA.mak
        arabic: سمك
        english: Fish
        context: It is grilled in bran and eaten with the fingers, best of all by the sea.
      - id: stuffed-vegetables
        syllables: MAḤ.shi
        arabic: محشي
        english: Stuffed vegetables
        context: Rolling these rice-filled leaves took someone all morning, so praise them.
        formal: maḥshuww
      - id: molokhia
        syllables: mu.lu.KHIY.ya
        arabic: ملوخية
        english: Green jute-leaf soup
        context: Every family is sure that its mother makes this garlicky dish best.
        formal: mulūkhiyya
      - id: salad
        syllables: SA.la.ṭa
        arabic: سلطة
        english: Salad
        context: Tomato and cucumber, chopped small with lime and cumin.
      - id: soup
        syllables: SHUR.ba
        arabic: شوربة
        english: Soup
        context: A hot bowl of it, often lentil, opens a winter meal.
        formal: ḥasā’

  - id: praising-the-cook
    title: Praising the cook
    situation: The cook watches your face as you take the first bite.
    outcome: compliment the cook
    words:
      - id: taste-it
        syllables: DŪ’
        arabic: دوق
        english: Have a taste
        context: The cook says this with a full spoon already on its way to you.
        formal: dhuq
        dependsOn: listener
        forms:
          woman:
            syllables: DŪ.’i
            arabic: دوقي
          group:
            syllables: DŪ.’u
            arabic: دوقوا
      - id: delicious
        syllables: la.ZĪZ
        arabic: لذيذ
        english: Delicious
        context: Say it after the first mouthful, when everyone is waiting for your verdict.
        formal: ladhīdh
        doubt: Understood everywhere, but check whether ḥilw ’awi or tuḥfa is more natural at a family table.
      - id: bless-your-hands
        syllables: TIS.lam Ī.dak
        arabic: تسلم إيدك
        english: Bless your hands
        context: The thanks owed to anyone who has cooked or made something for you.
        formal: salimat yadāk
        reply: enjoy-your-meal
        dependsOn: listener
        forms:
          woman:
            syllables: TIS.lam Ī.dik
            arabic: تسلم إيدك
          group:
            syllables: TIS.lam i.DĒ.ku
            arabic: تسلم إيديكو
      - id: enjoy-your-meal
        syllables: bil-HA.na wish-SHI.fa
        arabic: بالهنا والشفا
        english: Enjoy your meal
        context: The cook wishes you joy and health, before you eat or after your praise.
        formal: hanī’an marī’an
        reply: god-give-you-joy
      - id: god-give-you-joy
        syllables: al.LĀH yi.han.NĪK
        arabic: الله يهنيك
        english: God give you joy
        context: The set answer when someone hopes that the food does you good.
        formal: hanna’aka llāh
        dependsOn: listener
        forms:
          woman:
            syllables: al.LĀH yi.han.NĪ.ki
            arabic: الله يهنيكي
          group:
            syllables: al.LĀH yi.han.NĪ.ku
            arabic: الله يهنيكو
      - id: i-like
        syllables: ba.ḤIBB
        arabic: باحب
        english: I like…
        context: Name a dish after this and it will be cooked for you at every visit.
        formal: uḥibb
      - id: pass-me
        syllables: na.WIL.ni
        arabic: ناولني
        english: Pass me…
        context: Use it for anything at the far end of the table.
        formal: nāwilnī
        dependsOn: listener
        forms:
          woman:
            syllables: naw.LĪ.ni
            arabic: ناوليني
          group:
            syllables: naw.LŪ.ni
            arabic: ناولوني
      - id: salt
        syllables: MALḤ
        arabic: ملح
        english: Salt
        context: People who have shared bread and this are friends for life.
        formal: milḥ

  - id: a-third-helping
    title: Refusing a third helping
    situation: You cannot eat another bite, but your plate keeps filling.
    outcome: refuse more food politely
    words:
      - id: eat
        syllables: KUL!
        arabic: كل!
        english: Eat!
        context: A loving order that you will hear each time you put down your spoon.
        dependsOn: listener
        forms:
          woman:
            syllables: KU.li!
            arabic: كلي!
          group:
            syllables: KU.lu!
            arabic: كلوا!
      - id: plate
        syllables: ṬA.ba’
        arabic: طبق
        english: Plate
        context: Empty yours and it will be filled again at once.
        formal: ṭabaq
      - id: piece
        syllables: ḤIT.ta
        arabic: حتة
        english: A piece
        context: Your host will beg you to take just one more little one.
        formal: qiṭ3a
      - id: full
        syllables: shab.3ĀN
        arabic: شبعان
        english: Full (after eating)
        context: Pat your stomach as you say it, and expect not to be believed.
        dependsOn: speaker
        forms:
          woman:
            syllables: shab.3Ā.na
            arabic: شبعانة
      - id: enough
        syllables: ki.FĀ.ya
        arabic: كفاية
        english: That's enough
        context: Say it with a smile and a hand held over your plate.
        formal: yakfī
      - id: i-cannot
        syllables: mish ’Ā.dir
        arabic: مش قادر
        english: I can't manage it
        context: Your second line of defence when the serving spoon comes back.
        formal: lā astaṭī3
        dependsOn: speaker
        forms:
          woman:
            syllables: mish ’AD.ra
            arabic: مش قادرة
      - id: honestly
        syllables: wal.LĀ.hi
        arabic: والله
        english: Honestly, I swear
        context: This small oath shows that your refusal is real, though many Christians avoid it.
      - id: i-do-not-eat
        syllables: ma.ba.KULSH
        arabic: مباكلش
        english: I don't eat…
        context: Name the food after it, ideally before the cooking starts.
        formal: lā ākul

  - id: thanking-your-hosts
    title: Thanking your hosts
    situation: The meal is over and it is time to start leaving.
    outcome: thank your hosts and take your leave
    words:
      - id: may-your-table-last
        syllables: SUF.ra DAY.ma
        arabic: سفرة دايمة
        english: May your table always be full
        context: A guest says this on getting up from a meal, but never in a house of mourning.
        formal: adāma llāh ni3matakum
        reply: may-your-life-last
      - id: may-your-life-last
        syllables: DĀ.mit ḥa.YĀ.tak
        arabic: دامت حياتك
        english: May your life be long (host's reply)
        context: The host's answer when a guest blesses the table.
        formal: dāmat ḥayātuk
        dependsOn: listener
        forms:
          woman:
            syllables: DĀ.mit ḥa.YĀ.tik
            arabic: دامت حياتك
          group:
            syllables: DĀ.mit ḥa.YAT.ku
            arabic: دامت حياتكو
      - id: sweets
        syllables: ḥa.la.wiy.YĀT
        arabic: حلويات
        english: Sweets, pastries
        context: Bring a box when you visit, and it will come out with the tea.
        formal: ḥalwayāt
      - id: much-obliged
        syllables: mu.ta.SHAK.kir
        arabic: متشكر
        english: I'm grateful
        context: A warmer, more personal way to thank someone.
        formal: shākir lak
        reply: you-are-welcome
        dependsOn: speaker
        forms:
          woman:
            syllables: mu.ta.shak.KI.ra
            arabic: متشكرة
      - id: we-tired-you
        syllables: ta.3ab.NĀK
        arabic: تعبناك
        english: We've put you to such trouble
        context: It shows that you noticed all the work that went into your visit.
        formal: at3abnāk
        reply: it-was-no-trouble
        dependsOn: listener
        forms:
          woman:
            syllables: ta.3ab.NĀ.ki
            arabic: تعبناكي
          group:
            syllables: ta.3ab.NĀ.ku
            arabic: تعبناكو
      - id: it-was-no-trouble
        syllables: TA.3a.bak RĀ.ḥa
        arabic: تعبك راحة
        english: It was no trouble
        context: Thanked for all that effort, the host insists that it was a rest.
        formal: lā 3anā’a fī dhālik
        dependsOn: listener
        forms:
          woman:
            syllables: TA.3a.bik RĀ.ḥa
            arabic: تعبك راحة
          group:
            syllables: ta.3AB.ku RĀ.ḥa
            arabic: تعبكو راحة
      - id: i-have-to-go
        syllables: LĀ.zim AM.shi
        arabic: لازم أمشي
        english: I have to go
        context: Start saying it half an hour before you mean to leave.
        formal: yajib an adhhab
        reply: it-is-still-early
      - id: it-is-still-early
        syllables: LIS.sa BAD.ri
        arabic: لسه بدري
        english: It's still early
        context: A good host protests with this, even at one in the morning.
        formal: mā zāla l-waqt mubakkiran

dialogue:
  id: one-more-piece
  title: One more piece
  situation: A man has lunch at his mother-in-law's table.
  roles:
    - Mother-in-law
    - Guest
  lines:
    - id: one-more-piece-offer
      role: Mother-in-law
      syllables: DŪ’ il-MAḤ.shi!
      arabic: دوق المحشي!
      english: Taste the stuffed vegetables!
    - id: one-more-piece-praise
      role: Guest
      syllables: la.ZĪZ ’A.wi, TIS.lam Ī.dik
      arabic: لذيذ قوي، تسلم إيدك
      english: Really delicious. Bless your hands.
    - id: one-more-piece-praise-reply
      role: Mother-in-law
      syllables: bil-HA.na wish-SHI.fa
      arabic: بالهنا والشفا
      english: Enjoy it in good health.
    - id: one-more-piece-second-offer
      role: Mother-in-law
      syllables: ḤIT.ta ka.MĀN?
      arabic: حتة كمان؟
      english: One more piece?
    - id: one-more-piece-refusal
      role: Guest
      syllables: ki.FĀ.ya, A.na shab.3ĀN
      arabic: كفاية، أنا شبعان
      english: That's enough, I'm full.
    - id: one-more-piece-insisting
      role: Mother-in-law
      syllables: KUL, 3a.SHĀN KHAṬ.ri!
      arabic: كل، عشان خاطري!
      english: Eat, for my sake!
    - id: one-more-piece-second-refusal
      role: Guest
      syllables: wal.LĀ.hi mish ’Ā.dir
      arabic: والله مش قادر
      english: Honestly, I can't manage it.
    - id: one-more-piece-blessing
      role: Guest
      syllables: SUF.ra DAY.ma
      arabic: سفرة دايمة
      english: May your table always be full.
    - id: one-more-piece-blessing-reply
      role: Mother-in-law
      syllables: DĀ.mit ḥa.YĀ.tak
      arabic: دامت حياتك
      english: May your life be long.
