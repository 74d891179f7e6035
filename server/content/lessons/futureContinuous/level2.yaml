- id: 1
  type: choice
  sentence: "I [won't be sleeping] at seven tomorrow morning."
  subject: I
  person: I
  verb: sleep
  form: negative
  distractors:
    - won't sleeping
    - don't be sleeping
    - won't be sleep
  reason:
    en: "For “seven tomorrow”, say “won't be”, then “sleeping”."
    zh: "說明早七時，用 won't be 加 sleeping。"

- id: 2
  type: blank
  sentence: "This time tomorrow, Tom [will be swimming] in the sea."
  subject: Tom
  person: he
  verb: swim
  reason:
    en: "Use “will be”, and double the m in “swim”: “swimming”."
    zh: "用 will be；swim 要重複 m 再加 ing。"

- id: 3
  type: choice
  sentence: "[Will you be using] the table at six tonight?"
  subject: you
  person: you
  verb: use
  form: question
  distractors:
    - Will you using
    - Will be you using
    - Will you be useing
  reason:
    en: "“You” goes between “Will” and “be”. Drop the e: “using”."
    zh: "you 放在 Will 和 be 之間；use 去掉 e。"

- id: 4
  type: blank
  sentence: "My uncle [won't be driving] his taxi next week."
  subject: My uncle
  person: he
  verb: drive
  form: negative
  reason:
    en: "Use “won't be”, and drop the e in “drive”: “driving”."
    zh: "用 won't be；drive 要去掉 e 再加 ing。"

- id: 5
  type: choice
  sentence: "Amy [will be running] a race at ten tomorrow."
  subject: Amy
  person: he
  verb: run
  distractors:
    - will be runing
    - will running
    - will be run
  reason:
    en: "Use “will be”, and double the n in “run”: “running”."
    zh: "用 will be；run 要重複 n 再加 ing。"

- id: 6
  type: blank
  sentence: "What [will you be doing] this time next Sunday?"
  subject: you
  person: you
  verb: do
  form: question
  reason:
    en: "Put “you” between “will” and “be”, then say “doing”."
    zh: "把 you 放在 will 和 be 之間，再加 doing。"

- id: 7
  type: choice
  sentence: "We [will be making] rice dumplings all day tomorrow."
  subject: We
  person: we
  verb: make
  distractors:
    - will be makeing
    - will making
    - will are making
  reason:
    en: "Use “will be”, and drop the e in “make”: “making”."
    zh: "用 will be；make 要去掉 e 再加 ing。"

- id: 8
  type: blank
  sentence: "The trams [won't be running] during tomorrow's parade."
  subject: The trams
  person: they
  verb: run
  form: negative
  reason:
    en: "Use “won't be”, and double the n in “run”: “running”."
    zh: "用 won't be；run 要重複 n 再加 ing。"

- id: 9
  type: choice
  sentence: "Where [will Mia be standing] during tomorrow's concert?"
  subject: Mia
  person: he
  verb: stand
  form: question
  distractors:
    - Mia will be standing
    - will Mia standing
    - will Mia be stands
  reason:
    en: "In this question, Mia goes between “will” and “be standing”."
    zh: "問句把 Mia 放在 will 和 be 之間。"

- id: 10
  type: blank
  sentence: "[Will Grandpa be having] his nap at two?"
  subject: Grandpa
  person: he
  verb: have
  form: question
  reason:
    en: "Start with “Will Grandpa be”. Drop the e in “have”: “having”."
    zh: "用 Will Grandpa be 發問；have 去掉 e。"

- id: 11
  type: choice
  sentence: "Ben [won't be playing] in next Saturday's match."
  subject: Ben
  person: he
  verb: play
  form: negative
  distractors:
    - won't playing
    - won't is playing
    - doesn't be playing
  reason:
    en: "The match is “next Saturday”. Use “won't be”, then “playing”."
    zh: "比賽在將來，用 won't be 加 playing。"

- id: 12
  type: blank
  sentence: "Next Monday, I [will be lying] on a beach."
  subject: I
  person: I
  verb: lie
  reason:
    en: "Use “will be”, and change the ie in “lie” to y: “lying”."
    zh: "用 will be；lie 把 ie 改成 y 再加 ing。"

- id: 13
  type: choice
  sentence: "[Will it be snowing] when we land in Japan?"
  subject: it
  person: he
  verb: snow
  form: question
  distractors:
    - Will it snowing
    - Was it snowing
    - Will it be snows
  reason:
    en: "We have not landed yet, so ask “Will it be snowing”."
    zh: "我們還未降落，用 Will it be snowing。"

- id: 14
  type: blank
  sentence: "Mum [will be shopping] when school ends today."
  subject: Mum
  person: he
  verb: shop
  reason:
    en: "Use “will be”, and double the p in “shop”: “shopping”."
    zh: "用 will be；shop 要重複 p 再加 ing。"

- id: 15
  type: choice
  sentence: "They [will not be living] here next year."
  subject: They
  person: they
  verb: live
  form: negative
  distractors:
    - will be not live
    - not will be living
    - will not living
  reason:
    en: "“Not” goes between “will” and “be”. Then say “living”."
    zh: "not 放在 will 和 be 之間，再加 living。"

- id: 16
  type: blank
  sentence: "Why [will the children be wearing] costumes tomorrow?"
  subject: the children
  person: they
  verb: wear
  form: question
  reason:
    en: "Put “the children” between “will” and “be wearing”."
    zh: "把 the children 放在 will 和 be 之間。"

- id: 17
  type: choice
  sentence: "At eight tonight, my sister [will be studying] for exams."
  subject: my sister
  person: he
  verb: study
  distractors:
    - will be studing
    - will be studies
    - will studying
  reason:
    en: "Use “will be”, and keep the y in “study”: “studying”."
    zh: "用 will be；study 保留 y，直接加 ing。"

- id: 18
  type: blank
  sentence: "We [won't be sitting] together next term."
  subject: We
  person: we
  verb: sit
  form: negative
  reason:
    en: "Use “won't be”, and double the t in “sit”: “sitting”."
    zh: "用 won't be；sit 要重複 t 再加 ing。"

- id: 19
  type: choice
  sentence: "[Will the lions be dancing] at noon tomorrow?"
  subject: the lions
  person: they
  verb: dance
  form: question
  distractors:
    - Will the lions dancing
    - Will the lions be danceing
    - Do the lions be dancing
  reason:
    en: "Ask with “Will” and “be”. Drop the e in “dance”: “dancing”."
    zh: "用 Will 和 be 發問；dance 要去掉 e。"

- id: 20
  type: blank
  sentence: "The moon [will be shining] when we walk home tonight."
  subject: The moon
  person: he
  verb: shine
  reason:
    en: "Use “will be”, and drop the e in “shine”: “shining”."
    zh: "用 will be；shine 要去掉 e 再加 ing。"

- id: 21
  type: choice
  sentence: "Come at five. I [won't be doing] anything then."
  subject: I
  person: I
  verb: do
  form: negative
  distractors:
    - won't doing
    - am not be doing
    - won't be did
  reason:
    en: "“Then” means at five, later on. Say “won't be”, then “doing”."
    zh: "then 指稍後的五時，用 won't be doing。"

- id: 22
  type: blank
  sentence: "[Will your cousins be staying] with you all summer?"
  subject: your cousins
  person: they
  verb: stay
  form: question
  reason:
    en: "Put “your cousins” between “Will” and “be staying”."
    zh: "把 your cousins 放在 Will 和 be 之間。"

- id: 23
  type: choice
  sentence: "The farmers [will be digging] up potatoes all next week."
  subject: The farmers
  person: they
  verb: dig
  distractors:
    - will be diging
    - will be dug
    - will digging
  reason:
    en: "Use “will be”, and double the g in “dig”: “digging”."
    zh: "用 will be；dig 要重複 g 再加 ing。"

- id: 24
  type: blank
  sentence: "Miss Lee [will be writing] our reports all weekend."
  subject: Miss Lee
  person: he
  verb: write
  reason:
    en: "Use “will be”, and drop the e in “write”: “writing”."
    zh: "用 will be；write 要去掉 e 再加 ing。"

- id: 25
  type: choice
  sentence: "Which bus [will we be taking] to tomorrow's picnic?"
  subject: we
  person: we
  verb: take
  form: question
  distractors:
    - will we taking
    - we will be taking
    - will we be takeing
  reason:
    en: "“We” goes between “will” and “be”. Drop the e: “taking”."
    zh: "we 放在 will 和 be 之間；take 去掉 e。"

- id: 26
  type: blank
  sentence: "You [won't be laughing] when you see the homework!"
  subject: You
  person: you
  verb: laugh
  form: negative
  reason:
    en: "You have not seen it yet. Say “won't be”, then “laughing”."
    zh: "你還未看到功課，用 won't be laughing。"

- id: 27
  type: choice
  sentence: "The owls [won't be hunting] at midday tomorrow."
  subject: The owls
  person: they
  verb: hunt
  form: negative
  distractors:
    - won't hunting
    - won't are hunting
    - don't be hunting
  reason:
    en: "For “midday tomorrow”, say “won't be”, then “hunting”."
    zh: "說明天中午，用 won't be 加 hunting。"

- id: 28
  type: blank
  sentence: "How long [will the baby be napping] this afternoon?"
  subject: the baby
  person: he
  verb: nap
  form: question
  reason:
    en: "Ask with “will” and “be”. Double the p in “nap”: “napping”."
    zh: "用 will 和 be 發問；nap 要重複 p。"

- id: 29
  type: choice
  sentence: "In ten minutes, we [will be riding] the cable car."
  subject: we
  person: we
  verb: ride
  distractors:
    - will be rideing
    - will be rode
    - will riding
  reason:
    en: "Use “will be”, and drop the e in “ride”: “riding”."
    zh: "用 will be；ride 要去掉 e 再加 ing。"

- id: 30
  type: choice
  sentence: "[Will I be sharing] a tent with Tom tomorrow?"
  subject: I
  person: I
  verb: share
  form: question
  distractors:
    - Will I sharing
    - Am I be sharing
    - Will I be share
  reason:
    en: "Put “I” between “Will” and “be”, then say “sharing”."
    zh: "把 I 放在 Will 和 be 之間，再加 sharing。"
