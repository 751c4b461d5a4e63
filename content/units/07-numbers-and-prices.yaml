id: numbers-and-prices
title: Numbers and prices
icon: cash-multiple
lessons:
  - id: one-to-five
    title: One to five
    situation: You order drinks for a table of friends.
    outcome: order for up to five people
    words:
      - id: how-many
        syllables: KĀM?
        arabic: كام؟
        english: How many?
        context: The waiter asks this when you forget to give a number.
        formal: kam
      - id: what
        syllables: ĒH?
        arabic: إيه؟
        english: What?
        context: It ends the question as you take each friend's order, but alone it is too blunt for an elder.
        formal: mādhā
      - id: one
        syllables: WĀ.ḥid
        arabic: واحد
        english: One
        context: Put it before a drink to order just for yourself.
      - id: two
        syllables: it.NĒN
        arabic: اتنين
        english: Two
        context: The number of teas for you and a friend.
        formal: ithnān
      - id: three
        syllables: ta.LĀ.ta
        arabic: تلاتة
        english: Three
        context: Count the great pyramids at Giza.
        formal: thalātha
      - id: four
        syllables: ar.BA.3a
        arabic: أربعة
        english: Four
        context: As many passengers as a cab will take.
      - id: five
        syllables: KHAM.sa
        arabic: خمسة
        english: Five
        context: The fingers of an open hand, said to ward off the evil eye.
      - id: another-one
        syllables: WĀ.ḥid ka.MĀN
        arabic: واحد كمان
        english: One more
        context: Call this to the waiter when a latecomer joins your table.
        formal: wāḥid ākhar

  - id: phone-numbers
    title: Swapping numbers
    situation: A new friend reads out a phone number, digit by digit.
    outcome: take down a phone number
    words:
      - id: your-number
        syllables: nim.RI.tak KĀM?
        arabic: نمرتك كام؟
        english: What's your number?
        context: Ask it with your phone out, ready to save a new contact.
        formal: mā raqm hātifik
        dependsOn: listener
        forms:
          woman:
            syllables: nim.RI.tik KĀM?
            arabic: نمرتك كام؟
      - id: of-course
        syllables: ṬAB.3an
        arabic: طبعا
        english: Of course
        context: The warm answer when a new friend asks to keep in touch.
        formal: biṭ-ṭab3
      - id: zero
        syllables: ṢIFR
        arabic: صفر
        english: Zero
        context: Every mobile number starts with it, and it is written as a dot.
      - id: six
        syllables: SIT.ta
        arabic: ستة
        english: Six
        context: Half a dozen, written with a digit that looks like a Western seven.
      - id: seven
        syllables: SAB.3a
        arabic: سبعة
        english: Seven
        context: The days in a week, written with a digit shaped like a V.
      - id: eight
        syllables: ta.MAN.ya
        arabic: تمانية
        english: Eight
        context: Twice four, written with a digit shaped like an upside-down V.
        formal: thamāniya
      - id: nine
        syllables: TIS.3a
        arabic: تسعة
        english: Nine
        context: The highest single digit, and it looks much like its Western twin.
      - id: ten
        syllables: 3A.sha.ra
        arabic: عشرة
        english: Ten
        context: All the fingers of both hands, and full marks for a job well done.

  - id: the-teens
    title: Counting the guests
    situation: You count heads as the family keeps arriving.
    outcome: count from eleven to eighteen
    words:
      - id: eleven
        syllables: ḥi.DĀ.shar
        arabic: حداشر
        english: Eleven
        context: The number of players Al Ahly sends onto the pitch.
        formal: aḥada 3ashar
      - id: twelve
        syllables: it.NĀ.shar
        arabic: اتناشر
        english: Twelve
        context: A dozen, and the hour at noon.
        formal: ithnā 3ashar
      - id: thirteen
        syllables: ta.lat.TĀ.shar
        arabic: تلتاشر
        english: Thirteen
        context: One more than a dozen, built on the word for three.
        formal: thalāthata 3ashar
      - id: fourteen
        syllables: ar.ba3.TĀ.shar
        arabic: أربعتاشر
        english: Fourteen
        context: A beauty is compared to the full moon on this night, two weeks into the month.
        formal: arba3ata 3ashar
      - id: fifteen
        syllables: kha.mas.TĀ.shar
        arabic: خمستاشر
        english: Fifteen
        context: The minutes in a quarter of an hour.
        formal: khamsata 3ashar
      - id: sixteen
        syllables: sit.TĀ.shar
        arabic: ستاشر
        english: Sixteen
        context: Four tables of four, ending like all the teens.
        formal: sittata 3ashar
      - id: seventeen
        syllables: sa.ba3.TĀ.shar
        arabic: سبعتاشر
        english: Seventeen
        context: Ten and seven, with the smaller number said first.
        formal: sab3ata 3ashar
      - id: eighteen
        syllables: ta.man.TĀ.shar
        arabic: تمنتاشر
        english: Eighteen
        context: The age at which you can get a driving licence.
        formal: thamāniyata 3ashar

  - id: at-the-kiosk
    title: At the kiosk
    situation: You ask the price of a few small things at the corner kiosk.
    outcome: understand small prices
    words:
      - id: how-much
        syllables: bi-KĀM?
        arabic: بكام؟
        english: How much is it?
        context: Point at anything for sale and ask this to hear the price.
        formal: bi-kam
      - id: pound
        syllables: gi.NĒH
        arabic: جنيه
        english: Egyptian pound
        context: The national currency, which keeps this form after any number.
        formal: junayh
      - id: nineteen
        syllables: ti.sa3.TĀ.shar
        arabic: تسعتاشر
        english: Nineteen
        context: The last of the teens.
        formal: tis3ata 3ashar
      - id: twenty
        syllables: 3ish.RĪN
        arabic: عشرين
        english: Twenty
        context: Two tens, and a handy note for small tips.
        formal: 3ishrūn
      - id: twenty-five
        syllables: KHAM.sa w-3ish.RĪN
        arabic: خمسة وعشرين
        english: Twenty-five
        context: A quarter of a hundred, with the units said before the tens as always.
        formal: khamsa wa-3ishrūn
      - id: thirty
        syllables: ta.la.TĪN
        arabic: تلاتين
        english: Thirty
        context: The number of eggs on a full tray, and of days in a long Ramadan.
        formal: thalāthūn
      - id: forty
        syllables: ar.bi.3ĪN
        arabic: أربعين
        english: Forty
        context: The number of thieves that Ali Baba met.
        formal: arba3ūn
      - id: fifty
        syllables: kham.SĪN
        arabic: خمسين
        english: Fifty
        context: Half a hundred, and a note worth keeping for short taxi rides.
        formal: khamsūn

  - id: at-the-till
    title: At the till
    situation: The cashier rings up a big shop and reads out the total.
    outcome: understand bigger prices
    words:
      - id: money
        syllables: fi.LŪS
        arabic: فلوس
        english: Money
        context: Carry some in notes, since small shops rarely take cards.
        formal: nuqūd
      - id: sixty
        syllables: sit.TĪN
        arabic: ستين
        english: Sixty
        context: The minutes in an hour.
        formal: sittūn
      - id: seventy
        syllables: sab.3ĪN
        arabic: سبعين
        english: Seventy
        context: Seven tens, made by adding the usual ending to seven.
        formal: sab3ūn
      - id: eighty
        syllables: ta.ma.NĪN
        arabic: تمانين
        english: Eighty
        context: What you pay with four twenties.
        formal: thamānūn
      - id: ninety
        syllables: tis.3ĪN
        arabic: تسعين
        english: Ninety
        context: The minutes in a football match, when the streets go quiet.
        formal: tis3ūn
      - id: hundred
        syllables: MIY.ya
        arabic: مِيّة
        english: A hundred
        context: Ten tens, which changes to "mīt" before a noun such as "pound".
        formal: mi’a
      - id: two-hundred
        syllables: mi.TĒN
        arabic: ميتين
        english: Two hundred
        context: The biggest banknote, and the hardest to get change for.
        formal: mi’atān
      - id: thousand
        syllables: ALF
        arabic: ألف
        english: A thousand
        context: Egyptians send thanks and congratulations in this quantity.

dialogue:
  id: two-juices
  title: Two juices
  situation: A woman buys drinks for herself and a friend.
  roles:
    - Customer
    - Seller
  lines:
    - id: two-juices-price-question
      role: Customer
      syllables: 3a.ṢĪR il-MAN.ga bi-KĀM?
      arabic: عصير المانجا بكام؟
      english: How much is the mango juice?
    - id: two-juices-price
      role: Seller
      syllables: bi-ta.la.TĪN gi.NĒH
      arabic: بتلاتين جنيه
      english: Thirty pounds.
    - id: two-juices-second-price-question
      role: Customer
      syllables: wil-’A.ṣab?
      arabic: والقصب؟
      english: And the sugarcane?
    - id: two-juices-second-price
      role: Seller
      syllables: bi-3A.sha.ra, 3AY.za KĀM?
      arabic: بعشرة، عايزة كام؟
      english: Ten. How many do you want?
    - id: two-juices-order
      role: Customer
      syllables: it.NĒN MAN.ga, law sa.MAḤT
      arabic: اتنين مانجا، لو سمحت
      english: Two mango, please.
    - id: two-juices-total
      role: Seller
      syllables: KI.da sit.TĪN gi.NĒH
      arabic: كده ستين جنيه
      english: That makes sixty pounds.
    - id: two-juices-payment
      role: Customer
      syllables: it.FAḌ.ḍal, wi KHAL.li l-BĀ.’i
      arabic: اتفضل، وخلي الباقي
      english: Here you are, and keep the change.
    - id: two-juices-thanks
      role: Seller
      syllables: SHUK.ran, naw.WAR.ti!
      arabic: شكرا، نورتي!
      english: Thank you. You've lit up the place!
