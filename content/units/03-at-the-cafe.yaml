id: at-the-cafe
title: At the café
icon: coffee
lessons:
  - id: ordering-tea
    title: Ordering tea
    situation: You take a chair at a street café and the waiter comes over.
    outcome: order a hot drink
    words:
      - id: what-will-you-drink
        syllables: TISH.rab ĒH?
        arabic: تشرب إيه؟
        english: What will you drink?
        context: Waiters, hosts and even shopkeepers ask this the moment you sit down.
        formal: mādhā tashrab
        dependsOn: listener
        forms:
          woman:
            syllables: tish.RA.bi ĒH?
            arabic: تشربي إيه؟
          group:
            syllables: tish.RA.bu ĒH?
            arabic: تشربوا إيه؟
      - id: i-want
        syllables: 3Ā.yiz
        arabic: عايز
        english: I want
        context: Put it before whatever you are ordering, and add a "please".
        formal: urīd
        dependsOn: speaker
        forms:
          woman:
            syllables: 3AY.za
            arabic: عايزة
      - id: tea
        syllables: SHĀY
        arabic: شاي
        english: Tea
        context: It comes black, strong and in a glass, many times a day.
      - id: coffee
        syllables: ’AH.wa
        arabic: قهوة
        english: Coffee
        context: Brewed in a little pot, it also gives its name to the street café itself.
        formal: qahwa
      - id: water
        syllables: MAY.ya
        arabic: مَيّة
        english: Water
        context: A cold glass of it arrives beside every hot drink.
        formal: mā’
      - id: sugar
        syllables: SUK.kar
        arabic: سكر
        english: Sugar
        context: Expect two or three spoons in your glass unless you speak up.
      - id: milk
        syllables: LA.ban
        arabic: لبن
        english: Milk
        context: Ask for it in your morning tea, though in Lebanon the same word gets you yoghurt.
        formal: ḥalīb
      - id: mint
        syllables: ni3.NĀ3
        arabic: نعناع
        english: Mint
        context: Ask for a fresh green sprig in your tea.
        formal: na3nā3

  - id: how-you-take-it
    title: How you take it
    situation: The waiter wants to know exactly how you like your drink.
    outcome: get your drink just as you like it
    words:
      - id: unsweetened
        syllables: SĀ.da
        arabic: سادة
        english: Unsweetened, plain
        context: Order coffee this way if you like it black and bitter.
        formal: bi-lā sukkar
      - id: medium-sweet
        syllables: maẓ.BŪṬ
        arabic: مظبوط
        english: Medium sweet
        context: Literally "just right", it gets you coffee with about one spoon of sugar.
        formal: mutawassiṭ al-ḥalāwa
      - id: extra-sweet
        syllables: zi.YĀ.da
        arabic: زيادة
        english: Extra sweet
        context: Literally "more", it is the coffee order for a serious sugar lover.
        formal: sukkar zā’id
      - id: without
        syllables: min GHĒR
        arabic: من غير
        english: Without
        context: Put it before anything you want left out of your order.
        formal: bidūn
      - id: light
        syllables: kha.FĪF
        arabic: خفيف
        english: Weak (tea), light
        context: Ask for your tea this way if the local brew is too much for you.
      - id: strong
        syllables: ti.’ĪL
        arabic: تقيل
        english: Strong (tea), heavy
        context: Ask for your tea this way and it comes nearly black.
        formal: thaqīl
      - id: spoon
        syllables: ma3.LA.’a
        arabic: معلقة
        english: Spoon
        context: The waiter measures your sugar by this.
        formal: mil3aqa
      - id: glass
        syllables: kub.BĀ.ya
        arabic: كباية
        english: Drinking glass
        context: Tea is served in one of these, so hold it by the rim.
        formal: kūb

  - id: juice-stand
    title: At the juice stand
    situation: It is a hot afternoon and you stop for something fresh.
    outcome: order a fresh juice
    words:
      - id: do-you-have
        syllables: 3AN.dak?
        arabic: عندك؟
        english: Do you have…?
        context: Name what you are after next, to find out whether the shop stocks it.
        formal: hal ladayk
        dependsOn: listener
        forms:
          woman:
            syllables: 3AN.dik?
            arabic: عندك؟
          group:
            syllables: 3an.DU.ku?
            arabic: عندكو؟
      - id: juice
        syllables: 3a.ṢĪR
        arabic: عصير
        english: Juice
        context: Look for the shop with nets of fruit hanging over the door.
      - id: mango
        syllables: MAN.ga
        arabic: مانجا
        english: Mango
        context: The king of summer fruit, blended so thick that you need a spoon.
        formal: mānjū
      - id: lemon
        syllables: la.MŪN
        arabic: لمون
        english: Lemon, lime
        context: Small, green and sour, it is blended with mint on hot days.
        formal: laymūn
      - id: sugarcane
        syllables: ’A.ṣab
        arabic: قصب
        english: Sugarcane
        context: Long stalks are crushed in front of you for the cheapest drink in town.
        formal: qaṣab as-sukkar
      - id: strawberries
        syllables: fa.RAW.la
        arabic: فراولة
        english: Strawberries
        context: These red fruits fill the street carts in winter and spring.
        formal: farāwila
      - id: cold-drink
        syllables: SĀ.’i3
        arabic: ساقع
        english: Cold (food or drink)
        context: Ask for your drink this way to get one from the fridge.
        formal: bārid
      - id: ice
        syllables: TALG
        arabic: تلج
        english: Ice
        context: Ask for a few cubes, or ask to have them left out.
        formal: thalj

  - id: a-quick-bite
    title: A quick bite
    situation: You join the queue at a busy street-food counter.
    outcome: order street food
    words:
      - id: may-i-have
        syllables: MUM.kin?
        arabic: ممكن؟
        english: Could I have…?
        context: Literally "possible?", it turns any noun or verb into a polite request.
        formal: hal yumkin
      - id: sandwich
        syllables: san.da.WITSH
        arabic: ساندوتش
        english: Sandwich
        context: Here it means half a flatbread, stuffed, so most people order two.
        formal: shaṭīra
      - id: fava-beans
        syllables: FŪL
        arabic: فول
        english: Fava beans
        context: Stewed overnight in a huge pot, they are the nation's breakfast.
      - id: falafel
        syllables: ṭa3.MIY.ya
        arabic: طعمية
        english: Falafel
        context: Cairo's fried bean patties are bright green inside and best eaten hot.
        formal: falāfil
      - id: koshari
        syllables: KU.sha.ri
        arabic: كشري
        english: Rice, lentil and pasta bowl
        context: The national street dish comes under tomato sauce and crisp fried onions.
      - id: hot-sauce
        syllables: SHAṬ.ṭa
        arabic: شطة
        english: Chilli sauce
        context: The red bottle on the table is fierce, so start with a drop.
        formal: filfil ḥārr
      - id: also
        syllables: ka.MĀN
        arabic: كمان
        english: Also, as well
        context: Use it to add one more thing to your order.
        formal: ayḍan
      - id: that-is-all
        syllables: BAS.si KI.da
        arabic: بس كده
        english: That's all
        context: It tells the server that your order is complete.
        formal: hādhā kull shay’

  - id: paying-the-bill
    title: Paying the bill
    situation: You have finished, and everyone wants to be the one who pays.
    outcome: pay at a café
    words:
      - id: anything-else
        syllables: ḤĀ.ga TAN.ya?
        arabic: حاجة تانية؟
        english: Anything else?
        context: The waiter checks with this before adding up your order.
        formal: shay’ ākhar
        reply: that-is-all
      - id: the-bill
        syllables: il-ḥi.SĀB
        arabic: الحساب
        english: The bill
        context: Nobody brings it until you ask, however long you sit.
        formal: al-ḥisāb
      - id: right-away
        syllables: ḤĀ.ḍir
        arabic: حاضر
        english: Certainly, right away
        context: The willing answer to a request, from a waiter or from you to an elder.
        formal: ḥasanan
      - id: nice
        syllables: ḤILW
        arabic: حلو
        english: Nice, lovely
        context: Literally "sweet", it praises a drink, a song or an idea.
        formal: jamīl
      - id: very
        syllables: ’A.wi
        arabic: قوي
        english: Very
        context: It goes after the word it strengthens, never before.
        formal: jiddan
      - id: it-is-on-me
        syllables: 3A.la ḤSĀ.bi
        arabic: على حسابي
        english: It's my treat
        context: Friends fight to pay, so say this firmly and more than once.
        formal: 3alā ḥisābī
      - id: keep-the-change
        syllables: KHAL.li l-BĀ.’i
        arabic: خلي الباقي
        english: Keep the change
        context: The easiest way to leave a tip as you hand over a note.
        formal: iḥtafiẓ bil-bāqī
        dependsOn: listener
        forms:
          woman:
            syllables: KHAL.li l-BĀ.’i
            arabic: خلي الباقي
          group:
            syllables: KHAL.lu l-BĀ.’i
            arabic: خلوا الباقي
      - id: the-toilet
        syllables: il-ḥam.MĀM
        arabic: الحمام
        english: The toilet
        context: Say it with a questioning look and the waiter will point the way.
        formal: dawrat al-miyāh

dialogue:
  id: a-glass-of-tea
  title: A glass of tea
  situation: A man sits down at a street café in the evening.
  roles:
    - Waiter
    - Customer
  lines:
    - id: a-glass-of-tea-greeting
      role: Waiter
      syllables: ma.SĀ’ il-KHĒR, TISH.rab ĒH?
      arabic: مساء الخير، تشرب إيه؟
      english: Good evening. What will you drink?
    - id: a-glass-of-tea-order
      role: Customer
      syllables: 3Ā.yiz SHĀY, law sa.MAḤT
      arabic: عايز شاي، لو سمحت
      english: I'd like tea, please.
    - id: a-glass-of-tea-strength-question
      role: Waiter
      syllables: kha.FĪF?
      arabic: خفيف؟
      english: Weak?
    - id: a-glass-of-tea-strength
      role: Customer
      syllables: LA’, ti.’ĪL, min GHĒR SUK.kar
      arabic: لأ، تقيل، من غير سكر
      english: No, strong, without sugar.
    - id: a-glass-of-tea-anything-else
      role: Waiter
      syllables: ḤĀ.ḍir, ḤĀ.ga TAN.ya?
      arabic: حاضر، حاجة تانية؟
      english: Right away. Anything else?
    - id: a-glass-of-tea-water
      role: Customer
      syllables: MUM.kin MAY.ya ka.MĀN?
      arabic: ممكن مَيّة كمان؟
      english: Could I have water as well?
    - id: a-glass-of-tea-serving
      role: Waiter
      syllables: it.FAḌ.ḍal
      arabic: اتفضل
      english: Here you are.
    - id: a-glass-of-tea-thanks
      role: Customer
      syllables: SHUK.ran, ḤILW ’A.wi!
      arabic: شكرا، حلو قوي!
      english: Thank you. Very nice!
