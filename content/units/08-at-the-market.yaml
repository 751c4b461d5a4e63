id: at-the-market
title: At the market
icon: basket
lessons:
  - id: vegetables
    title: Buying vegetables
    situation: You shop for a salad at the street market.
    outcome: buy vegetables
    words:
      - id: market
        syllables: SŪ’
        arabic: سوق
        english: Market
        context: Go early, while the stalls are full and the air is cool.
        formal: sūq
      - id: vegetables
        syllables: khu.ḌĀR
        arabic: خضار
        english: Vegetables
        context: The word comes from "green", and covers everything for the pot or the salad.
        formal: khuḍrawāt
      - id: give-me
        syllables: id.DĪ.ni
        arabic: إديني
        english: Give me
        context: Perfectly polite at a stall, and the same to a man or a woman.
        formal: a3ṭinī
      - id: kilo
        syllables: KĪ.lu
        arabic: كيلو
        english: A kilo
        context: Prices on the cardboard signs are for this much.
        formal: kīlūghrām
      - id: tomatoes
        syllables: ṭa.MĀ.ṭim
        arabic: طماطم
        english: Tomatoes
        context: Sellers call these red favourites crazy, because their price never stays still.
      - id: potatoes
        syllables: ba.ṬĀ.ṭis
        arabic: بطاطس
        english: Potatoes
        context: Fried, they even go into sandwiches.
      - id: onions
        syllables: BA.ṣal
        arabic: بصل
        english: Onions
        context: Almost every Egyptian dish starts with chopping these, tears and all.
      - id: cucumbers
        syllables: khi.YĀR
        arabic: خيار
        english: Cucumbers
        context: Small, green and crunchy, they go with white cheese at supper.

  - id: fruit
    title: At the fruit cart
    situation: You pick up fruit to take to your hosts.
    outcome: buy fruit by weight
    words:
      - id: fruit
        syllables: FAK-ha
        arabic: فاكهة
        english: Fruit
        context: A bag of whatever is in season makes a fine gift for a host.
        formal: fākiha
      - id: bananas
        syllables: MŌZ
        arabic: موز
        english: Bananas
        context: The local ones are short, spotted and very sweet.
        formal: mawz
      - id: oranges
        syllables: bur.tu.’ĀN
        arabic: برتقان
        english: Oranges
        context: In winter they are piled in pyramids, some for eating and some for juice.
        formal: burtuqāl
      - id: watermelon
        syllables: baṭ.ṬĪKH
        arabic: بطيخ
        english: Watermelon
        context: The seller slaps each one to find you the reddest inside.
        formal: biṭṭīkh
      - id: grapes
        syllables: 3I.nab
        arabic: عنب
        english: Grapes
        context: The small seedless ones arrive in bunches in early summer.
      - id: fresh
        syllables: ṬĀ.za
        arabic: طازة
        english: Fresh
        context: Every seller swears that the goods were picked this morning.
        formal: ṭāzaj
      - id: half
        syllables: NUṢṢ
        arabic: نص
        english: Half
        context: Put it before "kilo" to get five hundred grams.
        formal: niṣf
      - id: quarter
        syllables: RUB3
        arabic: ربع
        english: A quarter
        context: Put it before "kilo" to get two hundred and fifty grams.

  - id: corner-shop
    title: At the corner shop
    situation: You run downstairs to get things for breakfast.
    outcome: shop for groceries
    words:
      - id: bread
        syllables: 3ĒSH
        arabic: عيش
        english: Bread
        context: These flat loaves matter so much that their name also means "life".
        formal: khubz
      - id: cheese
        syllables: GIB.na
        arabic: جبنة
        english: Cheese
        context: Choose between the soft white kind and the sharp yellow kind.
        formal: jubn
      - id: eggs
        syllables: BĒḌ
        arabic: بيض
        english: Eggs
        context: Buy a few or a tray of thirty, for an omelette beside your beans.
        formal: bayḍ
      - id: yoghurt
        syllables: za.BĀ.di
        arabic: زبادي
        english: Yoghurt
        context: A little pot of it is the classic light supper.
        formal: laban zabādī
      - id: oil
        syllables: ZĒT
        arabic: زيت
        english: Cooking oil
        context: A spoonful goes over every plate of beans.
        formal: zayt
      - id: bottle
        syllables: ’i.ZĀ.za
        arabic: قزازة
        english: Bottle
        context: Put it before "water" when you want some to carry with you.
        formal: zujāja
      - id: plastic-bag
        syllables: KĪS
        arabic: كيس
        english: Plastic bag
        context: Ask for one to carry your shopping home in.
      - id: there-is-none
        syllables: ma.FĪSH
        arabic: مفيش
        english: There isn't any
        context: The shopkeeper's whole answer when something has sold out.
        formal: lā yūjad

  - id: clothes
    title: Shopping for clothes
    situation: Something in a shop window catches your eye.
    outcome: ask for a size and a colour
    words:
      - id: just-looking
        syllables: bat.FAR.rag BASS
        arabic: باتفرج بس
        english: I'm just looking
        context: It gently buys you some space from an eager shop assistant.
        formal: atafarraj faqaṭ
      - id: shirt
        syllables: ’a.MĪṢ
        arabic: قميص
        english: Shirt
        context: Get one with a collar and buttons, in Egyptian cotton.
        formal: qamīṣ
      - id: dress
        syllables: fus.TĀN
        arabic: فستان
        english: Dress
        context: A woman may need a new one for every wedding of the season.
      - id: size
        syllables: ma.’ĀS
        arabic: مقاس
        english: Size
        context: The assistant asks for this first, and European numbers work.
        formal: maqās
      - id: colour
        syllables: LŌN
        arabic: لون
        english: Colour
        context: Ask for a different one if the shade does not suit you.
        formal: lawn
      - id: white
        syllables: AB.yaḍ
        arabic: أبيض
        english: White
        context: The coolest shade for summer, and the one a bride wears.
      - id: black
        syllables: IS.wid
        arabic: إسود
        english: Black
        context: The shade that women wear to pay condolences.
        formal: aswad
      - id: red
        syllables: AḤ.mar
        arabic: أحمر
        english: Red
        context: The colour of Al Ahly's shirts and of hibiscus tea.

  - id: bargaining
    title: Bargaining
    situation: You haggle over a lamp in Khan el-Khalili.
    outcome: bargain with a smile
    words:
      - id: expensive
        syllables: GHĀ.li
        arabic: غالي
        english: Expensive
        context: Say it with raised eyebrows on hearing the first price.
        formal: ghālin
      - id: cheap
        syllables: ri.KHĪṢ
        arabic: رخيص
        english: Cheap
        context: The seller will insist that the price already is.
        formal: rakhīṣ
      - id: a-lot
        syllables: ki.TĪR
        arabic: كتير
        english: A lot, too much
        context: Shake your head and say it when the number is higher than you hoped.
        formal: kathīr
      - id: final-price
        syllables: Ā.khir ka.LĀM?
        arabic: آخر كلام؟
        english: Is that your final price?
        context: Literally "last words?", ask it just before you pretend to walk away.
        formal: hal hādhā ākhir si3r
      - id: for-my-sake
        syllables: 3a.SHĀN KHAṬ.ri
        arabic: عشان خاطري
        english: For my sake
        context: A little charm that can knock off the last few pounds.
        formal: min ajlī
      - id: it-is-a-deal
        syllables: kha.LĀṢ
        arabic: خلاص
        english: Done, that's settled
        context: It closes a deal, a task or an argument.
        formal: intahā l-amr
      - id: i-will-take-this
        syllables: HĀ.khud DA
        arabic: هاخد ده
        english: I'll take this one
        context: Say it once the price is agreed, ending in "di" if the thing is feminine.
        formal: sa-ākhudh hādhā
      - id: no-need-to-pay
        syllables: KHAL.li 3AN.nak
        arabic: خلي عنك
        english: No need to pay
        context: Sellers say it only out of courtesy, so thank them and hand over the money.
        formal: lā dā3iya lid-daf3
        reply: thank-you
        dependsOn: listener
        forms:
          woman:
            syllables: KHAL.li 3AN.nik
            arabic: خلي عنك
          group:
            syllables: KHAL.lu 3an.NU.ku
            arabic: خلوا عنكو
        doubt: Sellers also say khallīha 3alēna or just khalli; check which a learner hears most.

dialogue:
  id: a-white-shirt
  title: A white shirt
  situation: A man bargains at a clothes stall.
  roles:
    - Customer
    - Seller
  lines:
    - id: a-white-shirt-price-question
      role: Customer
      syllables: il-’a.MĪṢ da bi-KĀM?
      arabic: القميص ده بكام؟
      english: How much is this shirt?
    - id: a-white-shirt-price
      role: Seller
      syllables: bi-mi.TĒN wi kham.SĪN
      arabic: بميتين وخمسين
      english: Two hundred and fifty.
    - id: a-white-shirt-objection
      role: Customer
      syllables: LA’, da GHĀ.li ’A.wi!
      arabic: لأ، ده غالي قوي!
      english: No, that's very expensive!
    - id: a-white-shirt-offer
      role: Seller
      syllables: mi.TĒN wi ta.la.TĪN
      arabic: ميتين وتلاتين
      english: Two hundred and thirty.
    - id: a-white-shirt-counteroffer
      role: Customer
      syllables: mi.TĒN, 3a.SHĀN KHAṬ.ri
      arabic: ميتين، عشان خاطري
      english: Two hundred, for my sake.
    - id: a-white-shirt-agreement
      role: Seller
      syllables: kha.LĀṢ, MĀ.shi
      arabic: خلاص، ماشي
      english: All right, done.
    - id: a-white-shirt-choice
      role: Customer
      syllables: HĀ.khud il-AB.yaḍ, it.FAḌ.ḍal
      arabic: هاخد الأبيض، اتفضل
      english: I'll take the white one. Here you are.
    - id: a-white-shirt-courtesy
      role: Seller
      syllables: KHAL.li 3AN.nak!
      arabic: خلي عنك!
      english: No need to pay!
    - id: a-white-shirt-insisting
      role: Customer
      syllables: SHUK.ran, it.FAḌ.ḍal!
      arabic: شكرا، اتفضل!
      english: Thank you, but do take it!
