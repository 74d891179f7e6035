- id: 1
  type: choice
  sentence: By ten, Tom [will have been running] for an hour.
  subject: Tom
  person: he
  verb: run
  distractors: [will have been runing, will having been runing]
  reason:
    en: 'Use “will have been”. Double the n in “run”: “running”.'
    zh: 用 will have been；run 要重複 n。

- id: 2
  type: choice
  sentence: How long [will you have been studying] by dinner time?
  subject: you
  person: you
  verb: study
  form: question
  distractors: [you will have been studying, you will have been study]
  reason:
    en: In this question, “will” goes before “you”.
    zh: 在這個問句裏，will 要放在 you 前面。

- id: 3
  type: choice
  sentence: We [will not have been walking] long by nine o'clock.
  subject: We
  person: we
  verb: walk
  form: negative
  distractors: [not will have been walking, will not been walking]
  reason:
    en: Put “not” after “will”, then add “have been walking”.
    zh: not 放在 will 後面，再加 have been walking。

- id: 4
  type: choice
  sentence: '[Will Mia have been dancing] for five years by June?'
  subject: Mia
  person: he
  verb: dance
  form: question
  distractors: [Will Mia has been dancing, Will Mia has been danceing, Will Mia have been danceing]
  reason:
    en: 'After “Will Mia”, use “have been”. Drop the e in “dance”: “dancing”.'
    zh: Will Mia 後面用 have been；dance 去掉 e。

- id: 5
  type: choice
  sentence: By noon, the cat [will have been lying] there for hours.
  subject: the cat
  person: he
  verb: lie
  distractors: [will have been lieing, will have being lieing]
  reason:
    en: 'Use “will have been”. The ie in “lie” changes to y: “lying”.'
    zh: 用 will have been；lie 要變成 lying。

- id: 6
  type: choice
  sentence: The soup [won't have been boiling] long enough by five.
  subject: The soup
  person: he
  verb: boil
  form: negative
  distractors: [won't has been boiling, doesn't have been boiling]
  reason:
    en: After “won't”, use “have been”, then “boiling”.
    zh: won't 後面用 have been，再加 boiling。

- id: 7
  type: choice
  sentence: '[Will they have been rowing] for an hour by then?'
  subject: they
  person: they
  verb: row
  form: question
  distractors: [Will they been rowing, Have they will been rowing]
  reason:
    en: Put “Will” before “they”, and “have been rowing” after it.
    zh: Will 放在 they 前面，再加 have been rowing。

- id: 8
  type: choice
  sentence: By Christmas, Amy [will have been saving] for eleven months.
  subject: Amy
  person: he
  verb: save
  distractors: [will have been saveing, will has been saveing]
  reason:
    en: 'Use “will have been”. Drop the e in “save”: “saving”.'
    zh: 用 will have been；save 要去掉 e。

- id: 9
  type: choice
  sentence: I [will not have been sleeping] long when the alarm rings.
  subject: I
  person: I
  verb: sleep
  form: negative
  distractors: [will not have been sleep, will not have being sleeping]
  reason:
    en: Use “will not have been”, and then “sleeping”.
    zh: 先用 will not have been，再加 sleeping。

- id: 10
  type: choice
  sentence: How long [will Dad have been driving] when we get there?
  subject: Dad
  person: he
  verb: drive
  form: question
  distractors: [will Dad has been driving, does Dad have been driving]
  reason:
    en: Put “will” before “Dad”, then use “have been driving”.
    zh: will 放在 Dad 前面，再加 have been driving。

- id: 11
  type: choice
  sentence: Soon, Mum [will have been shopping] for six whole hours!
  subject: Mum
  person: he
  verb: shop
  distractors: [will have been shoping, will been shoping]
  reason:
    en: 'Use “will have been”. Double the p in “shop”: “shopping”.'
    zh: 用 will have been；shop 要重複 p。

- id: 12
  type: choice
  sentence: Ben [won't have been skating] for long by next Easter.
  subject: Ben
  person: he
  verb: skate
  form: negative
  distractors: [won't have skating, won't having been skating]
  reason:
    en: Put “been” between “won't have” and “skating”.
    zh: won't have 和 skating 中間要加 been。

- id: 13
  type: choice
  sentence: '[Will it have been snowing] all night by the morning?'
  subject: it
  person: he
  verb: snow
  form: question
  distractors: [Will it has been snowing, Will it has been snow]
  reason:
    en: After “Will it”, use “have been”, then “snowing”.
    zh: Will it 後面用 have been，再加 snowing。

- id: 14
  type: choice
  sentence: By Monday, the workers [will have been digging] for a month.
  subject: the workers
  person: they
  verb: dig
  distractors: [will have been diging, will having been diging]
  reason:
    en: 'Use “will have been”. Double the g in “dig”: “digging”.'
    zh: 用 will have been；dig 要重複 g。

- id: 15
  type: choice
  sentence: You [will not have been waiting] long when I arrive.
  subject: You
  person: you
  verb: wait
  form: negative
  distractors: [will not having been waiting, will not have being waiting]
  reason:
    en: Use “will not have been”, and then “waiting”.
    zh: 先用 will not have been，再加 waiting。

- id: 16
  type: choice
  sentence: How long [will the hen have been sitting] there by Sunday?
  subject: the hen
  person: he
  verb: sit
  form: question
  distractors: [will the hen have been siting, the hen will have been siting]
  reason:
    en: 'Put “will” before “the hen”. Double the t in “sit”: “sitting”.'
    zh: will 放在 the hen 前面；sit 要重複 t。

- id: 17
  type: blank
  sentence: By eleven, we [will have been swimming] for ninety minutes.
  subject: we
  person: we
  verb: swim
  reason:
    en: 'Use “will have been”. Double the m in “swim”: “swimming”.'
    zh: 用 will have been；swim 要重複 m。

- id: 18
  type: blank
  sentence: Amy [will not have been painting] for long by noon.
  subject: Amy
  person: he
  verb: paint
  form: negative
  reason:
    en: Use “will not have been”, and then “painting”.
    zh: 先用 will not have been，再加 painting。

- id: 19
  type: blank
  sentence: '[Will you have been riding] for an hour by noon?'
  subject: you
  person: you
  verb: ride
  form: question
  reason:
    en: 'Put “Will” before “you”, then “have been”. Drop the e: “riding”.'
    zh: Will 放在 you 前面；ride 去掉 e，再加 ing。

- id: 20
  type: blank
  sentence: Next week, Tom [will have been writing] his diary for a year.
  subject: Tom
  person: he
  verb: write
  reason:
    en: 'Use “will have been”. Drop the e in “write”: “writing”.'
    zh: 用 will have been；write 要去掉 e。

- id: 21
  type: blank
  sentence: The cakes [won't have been cooling] long enough by three.
  subject: The cakes
  person: they
  verb: cool
  form: negative
  reason:
    en: Use “won't have been”, and then “cooling”.
    zh: 先用 won't have been，再加 cooling。

- id: 22
  type: blank
  sentence: How long [will Grandma have been knitting] by bedtime?
  subject: Grandma
  person: he
  verb: knit
  form: question
  reason:
    en: 'Put “will” before “Grandma”. Double the t in “knit”: “knitting”.'
    zh: will 放在 Grandma 前面；knit 要重複 t。

- id: 23
  type: blank
  sentence: By tonight, Dad [will have been making] dumplings for five hours.
  subject: Dad
  person: he
  verb: make
  reason:
    en: 'Use “will have been”. Drop the e in “make”: “making”.'
    zh: 用 will have been；make 要去掉 e。

- id: 24
  type: blank
  sentence: They [will not have been playing] long when the bell rings.
  subject: They
  person: they
  verb: play
  form: negative
  reason:
    en: Use “will not have been”, and then “playing”.
    zh: 先用 will not have been，再加 playing。

- id: 25
  type: blank
  sentence: '[Will Ben have been taking] drum lessons for a year by July?'
  subject: Ben
  person: he
  verb: take
  form: question
  reason:
    en: 'Put “Will” before “Ben”, then “have been”. Drop the e: “taking”.'
    zh: Will 放在 Ben 前面；take 去掉 e，再加 ing。

- id: 26
  type: blank
  sentence: In a minute, Mia [will have been skipping] for ten minutes.
  subject: Mia
  person: he
  verb: skip
  reason:
    en: 'Use “will have been”. Double the p in “skip”: “skipping”.'
    zh: 用 will have been；skip 要重複 p。

- id: 27
  type: blank
  sentence: I [won't have been using] the computer long by four.
  subject: I
  person: I
  verb: use
  form: negative
  reason:
    en: 'Use “won''t have been”. Drop the e in “use”: “using”.'
    zh: 用 won't have been；use 要去掉 e。

- id: 28
  type: blank
  sentence: How long [will we have been camping] by Saturday?
  subject: we
  person: we
  verb: camp
  form: question
  reason:
    en: Put “will” before “we”, then add “have been camping”.
    zh: will 放在 we 前面，再加 have been camping。

- id: 29
  type: blank
  sentence: By June, Miss Lee [will have been planning] our show for months.
  subject: Miss Lee
  person: he
  verb: plan
  reason:
    en: 'Use “will have been”. Double the n in “plan”: “planning”.'
    zh: 用 will have been；plan 要重複 n。

- id: 30
  type: blank
  sentence: '[Will the baby have been napping] for two hours by three?'
  subject: the baby
  person: he
  verb: nap
  form: question
  reason:
    en: 'Start with “Will”, then add “have been”. Double the p: “napping”.'
    zh: 問句用 Will 開頭；nap 要重複 p，再加 ing。
