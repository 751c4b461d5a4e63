id: directions
title: Directions
icon: sign-direction
lessons:
  - id: asking-the-way
    title: Asking the way
    situation: You have taken a wrong turn downtown.
    outcome: ask the way
    words:
      - id: where
        syllables: FĒN?
        arabic: فين؟
        english: Where?
        context: Name the place first, then put this at the end.
        formal: ayna
      - id: i-am-lost
        syllables: A.na TĀ.yih
        arabic: أنا تايه
        english: I'm lost
        context: Admit it on any corner and several people will stop to help.
        formal: ḍalaltu ṭ-ṭarīq
        dependsOn: speaker
        forms:
          woman:
            syllables: A.na TAY.ha
            arabic: أنا تايهة
      - id: how-do-i-get-there
        syllables: a.RŪḤ iz.ZĀY?
        arabic: أروح إزاي؟
        english: How do I get there?
        context: Show the place on your phone and ask this for the route.
        formal: kayfa adhhab
      - id: street
        syllables: SHĀ.ri3
        arabic: شارع
        english: Street
        context: It comes before the name on every blue corner sign.
      - id: square
        syllables: mi.DĀN
        arabic: ميدان
        english: Town square
        context: Tahrir is the most famous one, and locals navigate from one to the next.
        formal: maydān
      - id: near
        syllables: ’u.RAY.yib
        arabic: قريب
        english: Near
        context: Hear this and you can probably walk it.
        formal: qarīb
      - id: far
        syllables: bi.3ĪD
        arabic: بعيد
        english: Far
        context: Hear this and it is time to look for a taxi.
        formal: ba3īd
      - id: there
        syllables: hi.NĀK
        arabic: هناك
        english: Over there
        context: It usually comes with a wave of the arm down the road.
        formal: hunāka

  - id: left-and-right
    title: Left and right
    situation: A passer-by talks you through the route.
    outcome: follow directions
    words:
      - id: right
        syllables: yi.MĪN
        arabic: يمين
        english: Right (direction)
        context: This is the side of the road that Egyptians drive on.
        formal: yamīn
      - id: left
        syllables: shi.MĀL
        arabic: شمال
        english: Left (direction)
        context: This is the side your heart is on, and the side the driver sits on.
        formal: yasār
      - id: straight-ahead
        syllables: 3A.la ṬŪL
        arabic: على طول
        english: Straight ahead
        context: It tells you not to turn, and about time it means "at once".
        formal: ilā l-amām
      - id: walk
        syllables: IM.shi
        arabic: امشي
        english: Walk (giving directions)
        context: Most routes on foot start with this, though barked alone it means "go away".
        formal: sir
        dependsOn: listener
        forms:
          woman:
            syllables: IM.shi
            arabic: امشي
          group:
            syllables: IM.shu
            arabic: امشوا
      - id: turn
        syllables: KHUSHSH
        arabic: خش
        english: Turn, go in
        context: Literally "enter", it comes just before the side you should take.
        formal: in3aṭif
        dependsOn: listener
        forms:
          woman:
            syllables: KHUSH.shi
            arabic: خشي
          group:
            syllables: KHUSH.shu
            arabic: خشوا
      - id: go-back
        syllables: IR.ga3
        arabic: ارجع
        english: Go back
        context: You will hear this when you have already passed the place.
        formal: irji3
        dependsOn: listener
        forms:
          woman:
            syllables: ir.GA.3i
            arabic: ارجعي
          group:
            syllables: ir.GA.3u
            arabic: ارجعوا
      - id: then
        syllables: ba3.DĒN
        arabic: بعدين
        english: Then, later
        context: It links one step of the route to the next.
        formal: thumma
      - id: end-of-the-street
        syllables: Ā.khir ish-SHĀ.ri3
        arabic: آخر الشارع
        english: The end of the street
        context: Keep going until the road runs out and you are there.
        formal: nihāyat ash-shāri3

  - id: finding-the-spot
    title: Finding the spot
    situation: You are nearly there, but cannot see the door.
    outcome: say exactly where something is
    words:
      - id: next-to
        syllables: GAMB
        arabic: جنب
        english: Next to
        context: Addresses are given by the shop or mosque that stands beside them.
        formal: bi-jānib
      - id: in-front-of
        syllables: ’ud.DĀM
        arabic: قدام
        english: In front of
        context: Use it to meet someone just outside a landmark's entrance.
        formal: amāma
      - id: behind
        syllables: WA.ra
        arabic: ورا
        english: Behind
        context: The best little shops hide at the back of the main buildings.
        formal: warā’a
      - id: upstairs
        syllables: FŌ’
        arabic: فوق
        english: Upstairs, above
        context: Many clinics and offices are a few floors over the shops.
        formal: fawqa
      - id: downstairs
        syllables: TAḤT
        arabic: تحت
        english: Downstairs, below
        context: A friend waiting in the street will phone to say this is where they are.
        formal: taḥta
      - id: inside
        syllables: GUW.wa
        arabic: جوه
        english: Inside
        context: Choose to sit here when you want the air conditioning.
        formal: fī d-dākhil
      - id: outside
        syllables: BAR.ra
        arabic: بره
        english: Outside
        context: It means on the pavement, and it can also mean abroad.
        formal: fī l-khārij
      - id: on-the-corner
        syllables: 3an-NAṢ.ya
        arabic: ع الناصية
        english: On the corner
        context: Where two streets meet, you will nearly always find a kiosk.
        formal: 3inda z-zāwiya

  - id: landmarks
    title: Landmarks
    situation: Nobody uses street numbers, so you steer by the buildings.
    outcome: find your way by landmarks
    words:
      - id: there-is
        syllables: FĪH
        arabic: فيه
        english: There is
        context: Raise your voice at the end to ask whether something exists nearby.
        formal: yūjad
      - id: mosque
        syllables: GĀ.mi3
        arabic: جامع
        english: Mosque
        context: Its minaret makes it the easiest landmark to spot.
        formal: masjid
      - id: church
        syllables: ki.NĪ.sa
        arabic: كنيسة
        english: Church
        context: Look for a dome and bell towers topped with crosses.
        formal: kanīsa
      - id: pharmacy
        syllables: ṣay.da.LIY.ya
        arabic: صيدلية
        english: Pharmacy
        context: Nearly every street has one, and most deliver medicine all night.
      - id: bank
        syllables: BANK
        arabic: بنك
        english: Bank
        context: Ask for one when you need a cash machine.
        formal: maṣrif
      - id: museum
        syllables: MAT.ḥaf
        arabic: متحف
        english: Museum
        context: The pink one on Tahrir is full of the pharaohs' treasures.
        formal: mutḥaf
      - id: bridge
        syllables: KUB.ri
        arabic: كوبري
        english: Bridge
        context: It can cross the Nile or just carry traffic over a junction.
        formal: jisr
      - id: hotel
        syllables: FUN.du’
        arabic: فندق
        english: Hotel
        context: Carry a card from the one you sleep at, to show to drivers.
        formal: funduq

  - id: finding-a-flat
    title: Finding a friend's flat
    situation: You have the right street and now need the right door.
    outcome: find a friend's flat
    words:
      - id: where-do-you-live
        syllables: SĀ.kin FĒN?
        arabic: ساكن فين؟
        english: Where do you live?
        context: Answer with the name of your neighbourhood.
        formal: ayna taskun
        dependsOn: listener
        forms:
          woman:
            syllables: SAK.na FĒN?
            arabic: ساكنة فين؟
          group:
            syllables: sak.NĪN FĒN?
            arabic: ساكنين فين؟
      - id: address
        syllables: 3in.WĀN
        arabic: عنوان
        english: Address
        context: A useful one includes the nearest landmark as well as the street.
        formal: 3unwān
      - id: building
        syllables: 3i.MĀ.ra
        arabic: عمارة
        english: Apartment building
        context: Each block of flats is known by its number or by the shop below.
        formal: mabnā sakanī
      - id: doorman
        syllables: baw.WĀB
        arabic: بواب
        english: Doorman
        context: He sits at the entrance and knows everyone who lives upstairs.
        formal: ḥāris al-mabnā
      - id: floor
        syllables: DŌR
        arabic: دور
        english: Floor, storey
        context: They are counted from the one above street level.
        formal: ṭābiq
      - id: lift
        syllables: a.san.SĒR
        arabic: أسانسير
        english: Lift, elevator
        context: In old buildings it will not move until you shut both of its doors.
        formal: miṣ3ad
      - id: stairs
        syllables: SIL.lim
        arabic: سلم
        english: Stairs
        context: This is your way up when the power is out.
        formal: sullam
      - id: i-do-not-know
        syllables: ma3.RAFSH
        arabic: معرفش
        english: I don't know
        context: The honest answer when someone asks you the way in a strange district.
        formal: lā a3rif

dialogue:
  id: looking-for-a-pharmacy
  title: Looking for a pharmacy
  situation: A woman stops a man in the street to ask the way.
  roles:
    - Visitor
    - Passer-by
  lines:
    - id: looking-for-a-pharmacy-question
      role: Visitor
      syllables: law sa.MAḤT, FĪH ṣay.da.LIY.ya HI.na?
      arabic: لو سمحت، فيه صيدلية هنا؟
      english: Excuse me, is there a pharmacy here?
    - id: looking-for-a-pharmacy-landmark
      role: Passer-by
      syllables: AY.wa, GAMB il-BANK
      arabic: أيوه، جنب البنك
      english: Yes, next to the bank.
    - id: looking-for-a-pharmacy-bank-question
      role: Visitor
      syllables: wil-BANK FĒN? bi.3ĪD?
      arabic: والبنك فين؟ بعيد؟
      english: And where's the bank? Is it far?
    - id: looking-for-a-pharmacy-first-step
      role: Passer-by
      syllables: LA’, IM.shi 3A.la ṬŪL
      arabic: لأ، امشي على طول
      english: No. Walk straight ahead.
    - id: looking-for-a-pharmacy-second-step
      role: Passer-by
      syllables: wi ba3.DĒN KHUSH.shi shi.MĀL
      arabic: وبعدين خشي شمال
      english: And then turn left.
    - id: looking-for-a-pharmacy-check
      role: Visitor
      syllables: ’ud.DĀM ig-GĀ.mi3?
      arabic: قدام الجامع؟
      english: In front of the mosque?
    - id: looking-for-a-pharmacy-confirmation
      role: Passer-by
      syllables: AY.wa, 3an-NAṢ.ya
      arabic: أيوه، ع الناصية
      english: Yes, on the corner.
    - id: looking-for-a-pharmacy-thanks
      role: Visitor
      syllables: ta.MĀM, SHUK.ran!
      arabic: تمام، شكرا!
      english: Great, thank you!
