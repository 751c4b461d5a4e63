id: occasions
title: Occasions and set replies
icon: party-popper
lessons:
  - id: at-a-wedding
    title: At a wedding
    situation: The drums start and you go to greet the couple's families.
    outcome: congratulate people at a wedding
    words:
      - id: wedding
        syllables: FA.raḥ
        arabic: فرح
        english: Wedding
        context: Literally "joy", it starts late and half the neighbourhood comes.
        formal: zifāf
      - id: groom
        syllables: 3a.RĪS
        arabic: عريس
        english: Groom
        context: The man whom his friends toss in the air on the dance floor.
      - id: bride
        syllables: 3a.RŪ.sa
        arabic: عروسة
        english: Bride
        context: The woman in white, and also a child's word for a doll.
        formal: 3arūs
      - id: congratulations
        syllables: mab.RŪK
        arabic: مبروك
        english: Congratulations
        context: Say it for a marriage, a baby, a new job or even new shoes.
        formal: mubārak
        reply: congratulations-reply
      - id: congratulations-reply
        syllables: al.LĀH yi.BĀ.rik FĪK
        arabic: الله يبارك فيك
        english: God bless you (when congratulated)
        context: When you are congratulated, this is expected in place of a plain thank-you.
        formal: bāraka llāh fīk
        dependsOn: listener
        forms:
          woman:
            syllables: al.LĀH yi.BĀ.rik FĪ.ki
            arabic: الله يبارك فيكي
          group:
            syllables: al.LĀH yi.BĀ.rik FĪ.ku
            arabic: الله يبارك فيكو
      - id: your-turn-next
        syllables: 3u’.BĀ.lak
        arabic: عقبالك
        english: May you be next
        context: Unmarried guests hear this wish all night long.
        formal: al-3uqbā lak
        reply: god-keep-you
        dependsOn: listener
        forms:
          woman:
            syllables: 3u’.BĀ.lik
            arabic: عقبالك
          group:
            syllables: 3u’.BAL.ku
            arabic: عقبالكو
        doubt: Check whether rabbina ykhallīk or ya rabb is the more usual reply.
      - id: engagement
        syllables: khu.ṬŪ.ba
        arabic: خطوبة
        english: Engagement (to marry)
        context: The party where the rings and the gold are presented.
        formal: khiṭba
      - id: may-it-end-well
        syllables: rab.BI.na YTAM.mim bi-KHĒR
        arabic: ربنا يتمم بخير
        english: May God see it through
        context: The wish for a couple who have exchanged rings but are not yet married.
        formal: atamma llāh 3alā khayr
        reply: let-us-hope

  - id: ramadan-and-eid
    title: Ramadan and Eid
    situation: The lanterns go up, and a month later comes the feast.
    outcome: greet people in Ramadan and at Eid
    words:
      - id: ramadan-greeting
        syllables: ra.ma.ḌĀN ka.RĪM
        arabic: رمضان كريم
        english: Happy Ramadan
        context: All through the month of fasting, people greet each other by calling it generous.
        reply: ramadan-reply
      - id: ramadan-reply
        syllables: al.LĀ.hu AK.ram
        arabic: الله أكرم
        english: God is more generous
        context: The set answer to the greeting of the fasting month.
      - id: fasting
        syllables: ṢĀ.yim
        arabic: صايم
        english: Fasting
        context: Muslims and Copts both say this to explain why they are turning down food.
        formal: ṣā’im
        dependsOn: speaker
        forms:
          woman:
            syllables: ṢAY.ma
            arabic: صايمة
      - id: pre-dawn-meal
        syllables: su.ḤŪR
        arabic: سحور
        english: Pre-dawn meal
        context: A drummer walks the streets at night to wake people for it.
      - id: lantern
        syllables: fa.NŪS
        arabic: فانوس
        english: Ramadan lantern
        context: One hangs glowing from every balcony, and each child gets a small one.
        formal: fānūs
      - id: happy-eid
        syllables: 3ĪD sa.3ĪD
        arabic: عيد سعيد
        english: Happy Eid, happy feast
        context: A cheerful wish for a religious holiday, usually said along with the yearly greeting.
        reply: many-happy-returns
      - id: feast-biscuits
        syllables: KAḤK
        arabic: كحك
        english: Feast-day biscuits
        context: Buried in powdered sugar, they are offered in every home once a fast ends.
        formal: ka3k
      - id: feast-money
        syllables: 3i.DIY.ya
        arabic: عيدية
        english: Feast-day gift money
        context: Children line up for these crisp new notes from their elders.
        formal: 3īdiyya

  - id: birthdays-and-feasts
    title: Birthdays, Christmas and Easter
    situation: A Coptic family invites you to celebrate with them.
    outcome: give good wishes on any yearly occasion
    words:
      - id: many-happy-returns
        syllables: KUL.li SA.na WIN.ta ṬAY.yib
        arabic: كل سنة وإنت طيب
        english: Many happy returns
        context: The one wish for everything that comes once a year, whatever your faith.
        formal: kull 3ām wa-anta bi-khayr
        reply: many-happy-returns-reply
        dependsOn: listener
        forms:
          woman:
            syllables: KUL.li SA.na WIN.ti ṭay.YI.ba
            arabic: كل سنة وإنتي طيبة
          group:
            syllables: KUL.li SA.na WIN.tu ṭay.yi.BĪN
            arabic: كل سنة وإنتو طيبين
      - id: many-happy-returns-reply
        syllables: WIN.ta ṬAY.yib
        arabic: وإنت طيب
        english: Many happy returns to you too
        context: Answer a yearly wish by handing back its last two words.
        formal: wa-anta bi-khayr
        dependsOn: listener
        forms:
          woman:
            syllables: WIN.ti ṭay.YI.ba
            arabic: وإنتي طيبة
          group:
            syllables: WIN.tu ṭay.yi.BĪN
            arabic: وإنتو طيبين
      - id: birthday
        syllables: 3ĪD mi.LĀD
        arabic: عيد ميلاد
        english: Birthday
        context: It calls for cake, candles and a song in two languages.
        formal: 3īd mīlād
      - id: gift
        syllables: hi.DIY.ya
        arabic: هدية
        english: Gift
        context: Your host may put it aside and unwrap it after you leave.
        formal: hadiyya
      - id: merry-christmas
        syllables: 3ĪD mi.LĀD ma.GĪD
        arabic: عيد ميلاد مجيد
        english: Merry Christmas
        context: The formal wish for Coptic friends on the seventh of January, also written on cards.
        formal: 3īd mīlād majīd
        reply: many-happy-returns
        doubt: Check with a Coptic speaker whether this is said aloud or mostly written.
      - id: easter
        syllables: 3ĪD il-’i.YĀ.ma
        arabic: عيد القيامة
        english: Easter
        context: Copts celebrate it in spring, after fifty-five days of fasting.
        formal: 3īd al-qiyāma
      - id: christ-is-risen
        syllables: il-ma.SĪḤ QĀM
        arabic: المسيح قام
        english: Christ is risen
        context: Christians greet one another this way at Easter.
        formal: al-masīḥ qām
        reply: risen-indeed
        doubt: Written with the q of church usage; check with a Coptic speaker whether ’ām is more usual.
      - id: risen-indeed
        syllables: bil-ḥa.QĪ.qa QĀM
        arabic: بالحقيقة قام
        english: He is risen indeed
        context: The answer that one Christian gives another's Easter greeting.
        doubt: Written with the q of church usage; check with a Coptic speaker whether bil-ḥa’ī’a ’ām is more usual.

  - id: condolences
    title: Offering condolences
    situation: A friend has lost his father and you go to pay your respects.
    outcome: offer condolences to a Muslim or Christian family
    words:
      - id: only-god-remains
        syllables: il-ba.QĀ’ lil.LĀH
        arabic: البقاء لله
        english: Only God is eternal (condolence)
        context: The usual condolence to a Muslim family, said quietly with a handshake.
        formal: al-baqā’ lillāh
        reply: only-god-remains-reply
      - id: only-god-remains-reply
        syllables: wi NI3.ma bil.LĀH
        arabic: ونعم بالله
        english: We trust in God (mourner's reply)
        context: A mourner answers with this on being reminded that God alone endures.
        formal: wa-ni3ma billāh
      - id: sorry-for-your-loss
        syllables: il-ba.’IY.ya f-ḥa.YĀ.tak
        arabic: البقية في حياتك
        english: I'm sorry for your loss
        context: A traditional condolence in both faiths, though some devout Muslims avoid it.
        formal: aḥsana llāh 3azā’ak
        reply: sorry-for-your-loss-reply
        dependsOn: listener
        forms:
          woman:
            syllables: il-ba.’IY.ya f-ḥa.YĀ.tik
            arabic: البقية في حياتك
          group:
            syllables: il-ba.’IY.ya f-ḥa.YAT.ku
            arabic: البقية في حياتكو
      - id: sorry-for-your-loss-reply
        syllables: ḥa.YĀ.tak il-BA’.ya
        arabic: حياتك الباقية
        english: May your life go on (mourner's reply)
        context: The mourner's answer, which returns the wish for many more years.
        formal: aṭāla llāh baqā’ak
        dependsOn: listener
        forms:
          woman:
            syllables: ḥa.YĀ.tik il-BA’.ya
            arabic: حياتك الباقية
          group:
            syllables: ḥa.YAT.ku l-BA’.ya
            arabic: حياتكو الباقية
      - id: god-have-mercy-on-him
        syllables: al.LĀH yir.ḤA.mu
        arabic: الله يرحمه
        english: God have mercy on him
        context: Add it whenever you mention a man who has died.
        formal: raḥimahu llāh
      - id: god-have-mercy-on-her
        syllables: al.LĀH yir.ḤAM.ha
        arabic: الله يرحمها
        english: God have mercy on her
        context: Add it whenever you mention a woman who has died.
        formal: raḥimahā llāh
      - id: god-comfort-you
        syllables: rab.BI.na y3az.ZĪK
        arabic: ربنا يعزيك
        english: God console you (to a Christian)
        context: The usual words to a grieving Copt, at the church or at home.
        formal: 3azzāka llāh
        reply: god-keep-you
        dependsOn: listener
        forms:
          woman:
            syllables: rab.BI.na y3az.ZĪ.ki
            arabic: ربنا يعزيكي
          group:
            syllables: rab.BI.na y3az.ZĪ.ku
            arabic: ربنا يعزيكو
        doubt: Check with a Coptic speaker which reply is usual.
      - id: god-give-you-patience
        syllables: rab.BI.na yṣab.BA.rak
        arabic: ربنا يصبرك
        english: God help you bear it
        context: These words suit a mourner of either faith, so they are safe when you are unsure.
        formal: alhamaka llāh aṣ-ṣabr
        reply: let-us-hope
        dependsOn: listener
        forms:
          woman:
            syllables: rab.BI.na yṣab.BA.rik
            arabic: ربنا يصبرك
          group:
            syllables: rab.BI.na yṣab.BAR.ku
            arabic: ربنا يصبركو

  - id: everyday-blessings
    title: Everyday blessings
    situation: Even a haircut or a sneeze has its own good wish.
    outcome: answer everyday blessings
    words:
      - id: fresh-haircut
        syllables: na.3Ī.man
        arabic: نعيما
        english: Enjoy your fresh look
        context: Say it to someone who has just had a haircut, a shave or a shower.
        reply: fresh-haircut-reply
      - id: fresh-haircut-reply
        syllables: al.LĀH YIN.3im 3a.LĒK
        arabic: الله ينعم عليك
        english: God bless you (after your haircut)
        context: The answer to your barber's good wish as you get up from the chair.
        formal: an3ama llāh 3alayk
        dependsOn: listener
        forms:
          woman:
            syllables: al.LĀH YIN.3im 3a.LĒ.ki
            arabic: الله ينعم عليكي
          group:
            syllables: al.LĀH YIN.3im 3a.LĒ.ku
            arabic: الله ينعم عليكو
      - id: sneeze-blessing
        syllables: yar.ḤA.mu.kum al.LĀH
        arabic: يرحمكم الله
        english: Bless you (after a sneeze)
        context: Muslims say it when someone goes "achoo" and thanks God.
        formal: yarḥamuka llāh
        reply: sneeze-reply
        doubt: A formal phrase that is also heard as yarḥamkum allāh; check the syllables and stress.
      - id: sneeze-reply
        syllables: yar.ḤAM.na w-yar.ḤAM.kum
        arabic: يرحمنا ويرحمكم
        english: Mercy on us and on you
        context: The person who sneezed shares the blessing with everyone in the room.
        formal: yarḥamunā wa-yarḥamukum
      - id: god-be-with-you
        syllables: rab.BI.na ma.3ĀK
        arabic: ربنا معاك
        english: God be with you
        context: It wishes luck to someone facing an exam, an interview or a long shift.
        formal: kāna llāh ma3ak
        reply: let-us-hope
        dependsOn: listener
        forms:
          woman:
            syllables: rab.BI.na ma.3Ā.ki
            arabic: ربنا معاكي
          group:
            syllables: rab.BI.na ma.3Ā.ku
            arabic: ربنا معاكو
      - id: let-us-hope
        syllables: ya RABB
        arabic: يا رب
        english: Amen, please God
        context: Say it with a glance upwards whenever someone wishes you well.
        formal: āmīn
      - id: stay-strong
        syllables: SHID.di ḤĒ.lak
        arabic: شد حيلك
        english: Stay strong
        context: Say it with a hand on the shoulder of someone facing a loss or a hard test.
        formal: taḥalla biṣ-ṣabr
        reply: strength-is-from-god
        dependsOn: listener
        forms:
          woman:
            syllables: SHID.di ḤĒ.lik
            arabic: شدي حيلك
          group:
            syllables: SHID.du ḤIL.ku
            arabic: شدوا حيلكو
      - id: strength-is-from-god
        syllables: ish-SHID.da 3A.la LLĀH
        arabic: الشدة على الله
        english: Strength comes from God
        context: The set answer when someone urges you to bear up.
        formal: allāh al-musta3ān

dialogue:
  id: congratulating-the-family
  title: Congratulating the family
  situation: A woman greets the bride's brother at the wedding.
  roles:
    - Guest
    - Brother of the bride
  lines:
    - id: congratulating-the-family-congratulations
      role: Guest
      syllables: AL.fi mab.RŪK!
      arabic: ألف مبروك!
      english: A thousand congratulations!
    - id: congratulating-the-family-congratulations-reply
      role: Brother of the bride
      syllables: al.LĀH yi.BĀ.rik FĪ.ki
      arabic: الله يبارك فيكي
      english: God bless you too.
    - id: congratulating-the-family-welcome
      role: Brother of the bride
      syllables: naw.WAR.ti l-FA.raḥ!
      arabic: نورتي الفرح!
      english: You've lit up the wedding!
    - id: congratulating-the-family-welcome-reply
      role: Guest
      syllables: da NŪ.rak, FĒN il-3a.RŪ.sa?
      arabic: ده نورك، فين العروسة؟
      english: The light is yours. Where's the bride?
    - id: congratulating-the-family-pointing
      role: Brother of the bride
      syllables: hi.NĀK, GAM.bi MĀ.ma
      arabic: هناك، جنب ماما
      english: Over there, next to Mum.
    - id: congratulating-the-family-compliment
      role: Guest
      syllables: ma SHĀ’ al.LĀH, il-fus.TĀN ga.MĪL!
      arabic: ما شاء الله، الفستان جميل!
      english: What a blessing! The dress is beautiful!
    - id: congratulating-the-family-wish
      role: Guest
      syllables: 3u’.BĀ.lak in SHĀ’ al.LĀH
      arabic: عقبالك إن شاء الله
      english: May you be next, God willing.
    - id: congratulating-the-family-wish-reply
      role: Brother of the bride
      syllables: ya RABB! rab.BI.na ykhal.LĪ.ki
      arabic: يا رب! ربنا يخليكي
      english: Amen! That's so kind.
