id: family
title: Family
icon: human-male-female-child
lessons:
  - id: family-photo
    title: The family photo
    situation: You show a picture from home on your phone.
    outcome: say who is who in your family
    words:
      - id: photo
        syllables: ṢŪ.ra
        arabic: صورة
        english: Photo
        context: Keep one of your relatives on your phone, because everyone will ask to see it.
      - id: family
        syllables: 3Ē.la
        arabic: عيلة
        english: Family
        context: The word takes in everyone, out to the most distant cousin.
        formal: 3ā’ila
      - id: dad
        syllables: BĀ.ba
        arabic: بابا
        english: Dad
        context: People call their father this all their lives.
        formal: abī
      - id: mum
        syllables: MĀ.ma
        arabic: ماما
        english: Mum
        context: Call your mother-in-law this and you may win her heart.
        formal: ummī
      - id: my-brother
        syllables: a.KHŪ.ya
        arabic: أخويا
        english: My brother
        context: Use it for your parents' son, and for a friend who is as close as one.
        formal: akhī
      - id: my-sister
        syllables: UKH.ti
        arabic: أختي
        english: My sister
        context: Use it for your parents' daughter, and for a friend who is as close as one.
      - id: grandpa
        syllables: GID.du
        arabic: جدو
        english: Grandpa
        context: The affectionate name for your father's or your mother's father.
        formal: jaddī
      - id: grandma
        syllables: TĒ.ta
        arabic: تيتة
        english: Grandma
        context: The affectionate name for the lady whose cooking nobody can match.
        formal: jaddatī

  - id: partners-and-in-laws
    title: Partners and in-laws
    situation: A new acquaintance asks about your other half.
    outcome: introduce your partner and in-laws
    words:
      - id: married
        syllables: mit.GAW.wiz
        arabic: متجوز
        english: Married
        context: People may look for a ring on your left hand and simply ask.
        formal: mutazawwij
        dependsOn: speaker
        forms:
          woman:
            syllables: mit.gaw.WI.za
            arabic: متجوزة
      - id: not
        syllables: MISH
        arabic: مش
        english: Not
        context: Put it before "married" or "I want" to say the opposite.
        formal: laysa
      - id: my-husband
        syllables: GŌ.zi
        arabic: جوزي
        english: My husband
        context: A woman introduces the man she married with this word.
        formal: zawjī
      - id: my-wife
        syllables: mi.RĀ.ti
        arabic: مراتي
        english: My wife
        context: A man introduces the woman he married with this word.
        formal: zawjatī
      - id: my-fiance
        syllables: kha.ṬĪ.bi
        arabic: خطيبي
        english: My husband-to-be
        context: A woman calls him this once the rings are on their right hands.
      - id: my-fiancee
        syllables: kha.ṬIB.ti
        arabic: خطيبتي
        english: My wife-to-be
        context: A man calls her this once the two families have agreed.
        formal: khaṭībatī
      - id: my-father-in-law
        syllables: ḥa.MĀ.ya
        arabic: حمايا
        english: My father-in-law
        context: Say it about your spouse's dad, but call him "uncle" to his face.
        formal: ḥamī
      - id: my-mother-in-law
        syllables: ḥa.MĀ.ti
        arabic: حماتي
        english: My mother-in-law
        context: Arrive just as food is served and people will say that she must love you.

  - id: children
    title: Children
    situation: The talk turns to children, as it always does.
    outcome: talk about children
    words:
      - id: children
        syllables: wi.LĀD
        arabic: ولاد
        english: Children
        context: Expect to be asked whether you have any, and how many.
        formal: awlād
      - id: i-have
        syllables: 3AN.di
        arabic: عندي
        english: I have
        context: It works for relatives, belongings and even a headache.
        formal: ladayya
      - id: i-do-not-have
        syllables: ma.3an.DĪSH
        arabic: معنديش
        english: I don't have
        context: A complete answer when you are asked about something you do not own.
        formal: laysa ladayya
      - id: boy
        syllables: WA.lad
        arabic: ولد
        english: Boy
        context: Parents use it when they count their sons.
      - id: girl
        syllables: BINT
        arabic: بنت
        english: Girl
        context: Parents use it when they count their daughters.
      - id: my-son
        syllables: IB.ni
        arabic: ابني
        english: My son
        context: A proud parent says it as a little lad is pushed forward to say hello.
      - id: my-daughter
        syllables: BIN.ti
        arabic: بنتي
        english: My daughter
        context: A proud parent says it while showing you her school photo.
        formal: ibnatī
      - id: what-a-blessing
        syllables: ma SHĀ’ al.LĀH
        arabic: ما شاء الله
        english: What a blessing!
        context: Always add it when you admire a child, so that your praise carries no envy.
        doubt: Also heard run together as mashalla; check which to record.

  - id: relatives
    title: Aunts and uncles
    situation: The whole extended family has come for Friday lunch.
    outcome: name your relatives
    words:
      - id: my-relatives
        syllables: ’a.RAY.bi
        arabic: قرايبي
        english: My relatives
        context: One handy word for all your aunts, uncles and cousins.
        formal: aqāribī
      - id: my-paternal-uncle
        syllables: 3AM.mi
        arabic: عمي
        english: My uncle (father's side)
        context: Your dad's brother, and also a respectful way to address your spouse's dad.
      - id: my-paternal-aunt
        syllables: 3am.MI.ti
        arabic: عمتي
        english: My aunt (father's side)
        context: This word is kept for your dad's sister.
        formal: 3ammatī
      - id: my-maternal-uncle
        syllables: KHĀ.li
        arabic: خالي
        english: My uncle (mother's side)
        context: A proverb says that your mum's brother is a second parent.
      - id: my-maternal-aunt
        syllables: KHAL.ti
        arabic: خالتي
        english: My aunt (mother's side)
        context: This word is kept for your mum's sister.
        formal: khālatī
      - id: auntie
        syllables: ṬANṬ
        arabic: طنط
        english: Auntie (any older woman)
        context: Borrowed from French, it is the safe way to address a friend's mother.
        formal: yā khāla
      - id: uncle
        syllables: 3AM.mu
        arabic: عمو
        english: Uncle (any older man)
        context: Children say it to every grown man, and you can say it to a friend's father.
        formal: yā 3amm
      - id: the-neighbours
        syllables: ig-gi.RĀN
        arabic: الجيران
        english: The neighbours
        context: The people across the landing count almost as family.
        formal: al-jīrān

  - id: visiting-the-family
    title: Visiting the family
    situation: You are shown round the family home, and leave with messages for yours.
    outcome: admire a home and send your regards
    words:
      - id: home
        syllables: BĒT
        arabic: بيت
        english: Home, house
        context: It means wherever you live, even if that is on the tenth floor.
        formal: bayt
      - id: flat
        syllables: SHA’.’a
        arabic: شقة
        english: Flat, apartment
        context: Most Cairo families live in one, often upstairs from their relatives.
        formal: shaqqa
      - id: big
        syllables: ki.BĪR
        arabic: كبير
        english: Big
        context: Said of a brother, it means that he is the elder.
        formal: kabīr
      - id: small
        syllables: ṣu.GHAY.yar
        arabic: صغير
        english: Small
        context: Said of a brother, it means that he is the younger.
        formal: ṣaghīr
      - id: beautiful
        syllables: ga.MĪL
        arabic: جميل
        english: Beautiful
        context: Say it of the house, and add an "a" for something feminine, such as the flat.
        formal: jamīl
      - id: looks-like-you
        syllables: SHA.ba.hak
        arabic: شبهك
        english: Looks like you
        context: Tell a parent this about their baby and watch them beam.
        formal: yushbihuk
        dependsOn: listener
        forms:
          woman:
            syllables: SHA.ba.hik
            arabic: شبهك
          group:
            syllables: sha.BAH.ku
            arabic: شبهكو
      - id: give-my-regards
        syllables: sal.LIM.li 3A.la
        arabic: سلملي على
        english: Give my regards to…
        context: No goodbye is complete until you have sent greetings to someone's family.
        formal: balligh taḥiyyātī ilā
        reply: god-keep-you-safe
        dependsOn: listener
        forms:
          woman:
            syllables: sal.li.MĪ.li 3A.la
            arabic: سلميلي على
          group:
            syllables: sal.li.MŪ.li 3A.la
            arabic: سلمولي على
      - id: god-keep-you-safe
        syllables: al.LĀH yi.sal.LI.mak
        arabic: الله يسلمك
        english: God keep you safe
        context: The set answer to a goodbye, a get-well wish or greetings for your family.
        formal: sallamaka llāh
        dependsOn: listener
        forms:
          woman:
            syllables: al.LĀH yi.sal.LI.mik
            arabic: الله يسلمك
          group:
            syllables: al.LĀH yi.sal.LIM.ku
            arabic: الله يسلمكو

dialogue:
  id: a-photo-from-home
  title: A photo from home
  situation: A man shows a picture of his family to a woman he works with.
  roles:
    - Colleague
    - Father
  lines:
    - id: a-photo-from-home-who
      role: Colleague
      syllables: MĪN DI?
      arabic: مين دي؟
      english: Who is this?
    - id: a-photo-from-home-wife
      role: Father
      syllables: di mi.RĀ.ti, wi DI MĀ.ma
      arabic: دي مراتي، ودي ماما
      english: This is my wife, and this is Mum.
    - id: a-photo-from-home-children-question
      role: Colleague
      syllables: 3AN.dak wi.LĀD?
      arabic: عندك ولاد؟
      english: Do you have children?
    - id: a-photo-from-home-children
      role: Father
      syllables: AY.wa, 3AN.di WA.lad wi BINT
      arabic: أيوه، عندي ولد وبنت
      english: Yes, I have a boy and a girl.
    - id: a-photo-from-home-son
      role: Father
      syllables: DA IB.ni, wi DI BIN.ti
      arabic: ده ابني، ودي بنتي
      english: This is my son, and this is my daughter.
    - id: a-photo-from-home-compliment
      role: Colleague
      syllables: ma SHĀ’ al.LĀH, SHA.ba.hak ’A.wi!
      arabic: ما شاء الله، شبهك قوي!
      english: What a blessing! She looks just like you!
    - id: a-photo-from-home-regards
      role: Colleague
      syllables: sal.LIM.li 3A.la MĀ.ma
      arabic: سلملي على ماما
      english: Give my regards to your mum.
    - id: a-photo-from-home-regards-reply
      role: Father
      syllables: al.LĀH yi.sal.LI.mik
      arabic: الله يسلمك
      english: God keep you safe.
