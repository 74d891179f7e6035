- id: 1
  type: choice
  sentence: Where is our food? We [have been sitting] in this restaurant since six o'clock!
  subject: We
  person: we
  verb: sit
  distractors: [are sitting, have being sitting]
  reason:
    en: “Since six o'clock” means up to now. “We” goes with “have been”.
    zh: since 表示從六時到現在；We 配 have been。

- id: 2
  type: choice
  sentence: Oh no! Tom [has broken] three plates so far, and there is only one left.
  subject: Tom
  person: he
  verb: break
  tense: presentPerfect
  distractors: [has been breaking, have been breaking]
  reason:
    en: “Three plates so far” counts what is done, so use “has broken”.
    zh: three plates 是已打破的數量，用 has broken。

- id: 3
  type: choice
  sentence: Mia [has been playing] the same song since breakfast, and she still won't stop.
  subject: Mia
  person: he
  verb: play
  distractors: [is playing, will be play, have been playing]
  reason:
    en: “Since breakfast” and “still” show it goes on. Mia goes with “has”.
    zh: since 和 still 表示持續到現在；Mia 配 has。

- id: 4
  type: choice
  sentence: Please answer the phone, Dad! It [has been ringing] for the last five minutes.
  subject: It
  person: he
  verb: ring
  distractors: [rings, have been ringing]
  reason:
    en: '“For the last five minutes” means up to now: “has been ringing”.'
    zh: 過去五分鐘一直在響，用 has been ringing。

- id: 5
  type: choice
  sentence: I [have known] Miss Lee since my first day at this school.
  subject: I
  person: I
  verb: know
  tense: presentPerfect
  distractors: [have been knowing, am knowing]
  reason:
    en: Knowing someone is not an action, so say “have known”.
    zh: know（認識）不是動作，用 have known。

- id: 6
  type: choice
  sentence: The streets are like rivers because it [has been pouring] since early this morning.
  subject: it
  person: he
  verb: pour
  distractors: [is pouring, have been pouring]
  reason:
    en: '“Since early this morning” means up to now: “has been pouring”.'
    zh: since 表示從清早到現在，用 has been pouring。

- id: 7
  type: choice
  sentence: How long [has your brother been collecting] stamps? He has hundreds of them now.
  subject: your brother
  person: he
  verb: collect
  form: question
  distractors: [does your brother collect, have your brother been collecting]
  reason:
    en: “How long” asks about the time up to now. One brother, so use “has”.
    zh: How long 問到現在有多久；brother 配 has。

- id: 8
  type: choice
  sentence: At eight o'clock last night, we [were watching] the fireworks by the harbour.
  subject: we
  person: we
  verb: watch
  tense: pastContinuous
  distractors: [have been watching, has been watching]
  reason:
    en: '“At eight o''clock last night” is a past moment: “were watching”.'
    zh: 昨晚八時是過去的一刻，用 were watching。

- id: 9
  type: choice
  sentence: Come out of the bath, Ben! You [have been splashing] in there since seven!
  subject: You
  person: you
  verb: splash
  distractors: [are splashing, has been splashing]
  reason:
    en: 'Ben started at seven and is still going: “have been splashing”.'
    zh: 從七時玩水到現在，用 have been splashing。

- id: 10
  type: choice
  sentence: The workers [have been mending] our road since June, and it still isn't ready.
  subject: The workers
  person: they
  verb: mend
  distractors: [have been mended, are mending]
  reason:
    en: '“Since June” and “still” show the work goes on: “have been mending”.'
    zh: 從六月一直修到現在，用 have been mending。

- id: 11
  type: choice
  sentence: Amy is yawning in class again. She [hasn't been sleeping] well since the baby came.
  subject: She
  person: he
  verb: sleep
  form: negative
  distractors: [doesn't sleeping, haven't been sleeping]
  reason:
    en: “Since the baby came” means up to now. “She” goes with “hasn't been”.
    zh: since 表示從那時到現在；She 配 hasn't been。

- id: 12
  type: choice
  sentence: Grandpa is very fit. He [owns] two bikes and rides one every morning.
  subject: He
  person: he
  verb: own
  tense: presentSimple
  distractors: [has been owning, is owning]
  reason:
    en: Owning is not an action. It is true now, so use “owns”.
    zh: own（擁有）不是動作；說現在的情況用 owns。

- id: 13
  type: choice
  sentence: Your face is covered in cream! [Have you been licking] the cake bowl?
  subject: you
  person: you
  verb: lick
  form: question
  distractors: [Are you been licking, Have you been licked]
  reason:
    en: 'The cream shows what was going on just now: “Have you been licking”.'
    zh: 臉上有忌廉，可見剛才一直在舔，用 Have you been licking。

- id: 14
  type: choice
  sentence: A little dog [has been following] us since we left the market. Is it lost?
  subject: A little dog
  person: he
  verb: follow
  distractors: [is following, has been followed]
  reason:
    en: '“Since we left” means from then until now: “has been following”.'
    zh: since 表示從那時到現在，用 has been following。

- id: 15
  type: choice
  sentence: My arms ache because I [have been carrying] this watermelon for the past half hour.
  subject: I
  person: I
  verb: carry
  distractors: [will carry, have being carrying]
  reason:
    en: “For the past half hour” means up to now. “I” goes with “have been”.
    zh: 過去半小時一直在拿；I 配 have been carrying。

- id: 16
  type: choice
  sentence: Our neighbours [have been moving] furniture ever since we woke up. What a noise!
  subject: Our neighbours
  person: they
  verb: move
  distractors: [move, are moving, has been moving]
  reason:
    en: “Ever since” means up to now. Many neighbours, so use “have been”.
    zh: ever since 表示直到現在；鄰居們配 have been。

- id: 17
  type: blank
  sentence: Dad [has been looking] for his glasses since breakfast. They are on his head!
  subject: Dad
  person: he
  verb: look
  contrast: presentContinuous
  reason:
    en: '“Since breakfast” means from then until now: “has been looking”.'
    zh: since 表示從早餐到現在，用 has been looking。

- id: 18
  type: blank
  sentence: Amy [has finished] two puzzles already, and both are on the table.
  subject: Amy
  person: he
  verb: finish
  tense: presentPerfect
  contrast: presentPerfectContinuous
  reason:
    en: “Two puzzles already” counts what is done, so use “has finished”.
    zh: two puzzles 是已完成的數量，用 has finished。

- id: 19
  type: blank
  sentence: We [have been waiting] for the cable car since ten, and we are still in line.
  subject: We
  person: we
  verb: wait
  contrast: presentSimple
  reason:
    en: '“Since ten” and “still” show it goes on: “have been waiting”.'
    zh: 從十時一直等到現在，用 have been waiting。

- id: 20
  type: blank
  sentence: Wake Grandpa up, please. He [has been snoring] ever since the film began, and he still is!
  subject: He
  person: he
  verb: snore
  contrast: pastContinuous
  reason:
    en: '“Ever since” and “still” show it goes on: “has been snoring”.'
    zh: ever since 表示直到現在，用 has been snoring。

- id: 21
  type: blank
  sentence: I [was washing] my hair when the lights went out last night.
  subject: I
  person: I
  verb: wash
  tense: pastContinuous
  contrast: presentPerfectContinuous
  reason:
    en: '“Last night” is finished. It was going on then: “was washing”.'
    zh: last night 已過去，當時正在洗，用 was washing。

- id: 22
  type: blank
  sentence: The ants [have been marching] across our kitchen since Tuesday. Where are they going?
  subject: The ants
  person: they
  verb: march
  contrast: presentContinuous
  reason:
    en: '“Since Tuesday” means from then until now: “have been marching”.'
    zh: 從星期二一直到現在，用 have been marching。

- id: 23
  type: blank
  sentence: Mia [has been knitting] that scarf since Christmas, and she is still not done.
  subject: Mia
  person: he
  verb: knit
  contrast: pastSimple
  reason:
    en: '“Since Christmas” and “still” show it goes on: “has been knitting”.'
    zh: 從聖誕節一直織到現在，用 has been knitting。

- id: 24
  type: blank
  sentence: This teddy bear is very old. It [has belonged] to Mum since she was two.
  subject: It
  person: he
  verb: belong
  tense: presentPerfect
  contrast: presentPerfectContinuous
  reason:
    en: Belonging is not an action, so say “has belonged”.
    zh: belong（屬於）不是動作，用 has belonged。

- id: 25
  type: blank
  sentence: Can we swap now? I [have been pushing] your swing for the last twenty minutes!
  subject: I
  person: I
  verb: push
  contrast: presentSimple
  reason:
    en: '“For the last twenty minutes” means up to now: “have been pushing”.'
    zh: 過去二十分鐘一直在推，用 have been pushing。

- id: 26
  type: blank
  sentence: Tom [has been sneezing] since he picked up the cat. Give him a tissue!
  subject: Tom
  person: he
  verb: sneeze
  contrast: futureSimple
  reason:
    en: '“Since he picked up the cat” means up to now: “has been sneezing”.'
    zh: since 表示從那時到現在，用 has been sneezing。

- id: 27
  type: blank
  sentence: Two days ago, Ben [found] a snail in his salad and screamed.
  subject: Ben
  person: he
  verb: find
  tense: pastSimple
  contrast: presentPerfectContinuous
  reason:
    en: “Two days ago” is a finished time, so use “found”.
    zh: Two days ago 是已結束的時間，用 found。

- id: 28
  type: blank
  sentence: What [have you been reading] since I last saw you, Amy?
  subject: you
  person: you
  verb: read
  form: question
  contrast: futureSimple
  reason:
    en: “Since I last saw you” asks about the time up to now.
    zh: since 問從上次見面到現在一直在看甚麼。

- id: 29
  type: blank
  sentence: The girls [have been chatting] ever since they got on the bus, and they still are.
  subject: The girls
  person: they
  verb: chat
  contrast: pastSimple
  reason:
    en: '“Ever since” and “still” show it goes on: “have been chatting”.'
    zh: 從上車一直談到現在，用 have been chatting。

- id: 30
  type: blank
  sentence: My tablet [has not been charging] properly since I dropped it last Friday.
  subject: My tablet
  person: he
  verb: charge
  form: negative
  contrast: presentContinuous
  reason:
    en: '“Since I dropped it” means from then until now: “has not been charging”.'
    zh: 從摔下那天到現在，用 has not been charging。
