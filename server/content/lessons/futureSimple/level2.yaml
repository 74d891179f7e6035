- id: 1
  type: choice
  sentence: "I promise I [won't tell] anyone your secret."
  subject: I
  person: I
  verb: tell
  form: negative
  distractors:
    - won't told
    - don't will tell
    - not will tell
  reason:
    en: "A promise not to do it uses “won't”, then plain “tell”."
    zh: "答應不做某事，用 won't 加原形 tell。"

- id: 2
  type: blank
  sentence: "[Will you play] with me tomorrow?"
  subject: you
  person: you
  verb: play
  form: question
  reason:
    en: "To ask about “tomorrow”, put “Will” before “you”."
    zh: "問明天的事，把 Will 放在 you 前面。"

- id: 3
  type: choice
  sentence: "Ben [won't go] to school next Monday."
  subject: Ben
  person: he
  verb: go
  form: negative
  distractors:
    - won't goes
    - didn't go
    - doesn't will go
  reason:
    en: "“Next Monday” is after now. After “won't”, “go” stays plain."
    zh: "說的是將來；won't 後面用原形 go。"

- id: 4
  type: blank
  sentence: "Don't be scared. My dog [won't bite] you."
  subject: My dog
  person: he
  verb: bite
  form: negative
  reason:
    en: "“Will not” can be “won't”. After it, “bite” stays plain."
    zh: "will not 即是 won't，後面用原形 bite。"

- id: 5
  type: choice
  sentence: "When [will the next train arrive] at this station?"
  subject: the next train
  person: he
  verb: arrive
  form: question
  distractors:
    - the next train will arrive
    - will the next train arrives
  reason:
    en: "In this question, “will” comes before “the next train”."
    zh: "問句把 will 放在主語前面，arrive 用原形。"

- id: 6
  type: blank
  sentence: "Amy [will study] music next year."
  subject: Amy
  person: he
  verb: study
  reason:
    en: "“Next year” is after now. After “will”, “study” keeps its y."
    zh: "next year 表示將來；study 保持原形。"

- id: 7
  type: choice
  sentence: "[Will it be] cold tomorrow?"
  subject: it
  person: he
  verb: be
  form: question
  distractors:
    - Will it is
    - Was it
    - Does it be
  reason:
    en: "To ask about “tomorrow”, say “Will it”, then “be”."
    zh: "問明天的情況，用 Will it 加 be。"

- id: 8
  type: blank
  sentence: "We [won't need] our books at tomorrow's picnic."
  subject: We
  person: we
  verb: need
  form: negative
  reason:
    en: "The picnic is “tomorrow”, so say “won't need”."
    zh: "野餐在明天，所以用 won't need。"

- id: 9
  type: choice
  sentence: "Grandpa [will teach] me chess next Saturday."
  subject: Grandpa
  person: he
  verb: teach
  distractors:
    - will teaches
    - taught
    - will taught
  reason:
    en: "“Next Saturday” is after now. After “will”, “teach” stays plain."
    zh: "說的是將來；will 後面用原形 teach。"

- id: 10
  type: blank
  sentence: "What [will Mum say] about this mess?"
  subject: Mum
  person: he
  verb: say
  form: question
  reason:
    en: "Put “will” before “Mum”, and keep “say” plain."
    zh: "把 will 放在 Mum 前面，say 用原形。"

- id: 11
  type: choice
  sentence: "This big box [won't fit] in the lift."
  subject: This big box
  person: he
  verb: fit
  form: negative
  distractors:
    - won't fits
    - won't to fit
    - not will fit
  reason:
    en: "After “won't”, use plain “fit”, with no s and no “to”."
    zh: "won't 後面直接用原形 fit。"

- id: 12
  type: blank
  sentence: "The swallows [will fly] south next month."
  subject: The swallows
  person: they
  verb: fly
  reason:
    en: "“Next month” is after now, so say “will fly”."
    zh: "next month 表示將來，用 will fly。"

- id: 13
  type: choice
  sentence: "Where [will we sit] at tomorrow's show?"
  subject: we
  person: we
  verb: sit
  form: question
  distractors:
    - will we sat
    - did we sit
    - will we sitting
  reason:
    en: "The show is “tomorrow”, so ask “will we sit”."
    zh: "表演在明天，所以用 will we sit 發問。"

- id: 14
  type: blank
  sentence: "Sorry, Miss Lee. I [won't forget] my book again."
  subject: I
  person: I
  verb: forget
  form: negative
  reason:
    en: "This is a promise not to do it again: “won't forget”."
    zh: "答應不再忘記，所以用 won't forget。"

- id: 15
  type: choice
  sentence: "[Will Tom catch] the ball this time?"
  subject: Tom
  person: he
  verb: catch
  form: question
  distractors:
    - Will Tom catches
    - Will Tom caught
    - Does Tom will catch
  reason:
    en: "Start with “Will”, and keep “catch” plain."
    zh: "問句用 Will 開頭，catch 用原形。"

- id: 16
  type: blank
  sentence: "[Will the baby wake] up soon?"
  subject: the baby
  person: he
  verb: wake
  form: question
  reason:
    en: "To ask about “soon”, put “Will” before “the baby”."
    zh: "問將來的事，把 Will 放在 the baby 前面。"

- id: 17
  type: choice
  sentence: "The shops [won't be] open tomorrow morning."
  subject: The shops
  person: they
  verb: be
  form: negative
  distractors:
    - weren't
    - won't are
    - don't be
  reason:
    en: "“Tomorrow morning” is after now. After “won't”, use “be”."
    zh: "說的是明早；won't 後面用 be。"

- id: 18
  type: blank
  sentence: "Dad [won't drive] to work next week."
  subject: Dad
  person: he
  verb: drive
  form: negative
  reason:
    en: "“Next week” is after now, so say “won't drive”."
    zh: "next week 表示將來，用 won't drive。"

- id: 19
  type: choice
  sentence: "How [will they get] to the airport tomorrow?"
  subject: they
  person: they
  verb: get
  form: question
  distractors:
    - did they get
    - will they got
    - they will get
  reason:
    en: "To ask about “tomorrow”, say “will they”, then plain “get”."
    zh: "問明天的事，用 will they 加原形 get。"

- id: 20
  type: blank
  sentence: "Be careful, or you [will break] the eggs!"
  subject: you
  person: you
  verb: break
  reason:
    en: "This warns about what comes next, so say “will break”."
    zh: "提醒別人接着會發生甚麼事，用 will break。"

- id: 21
  type: choice
  sentence: "Mia [will write] to us from Canada next month."
  subject: Mia
  person: he
  verb: write
  distractors:
    - wrote
    - will wrote
    - will written
  reason:
    en: "“Next month” is after now. After “will”, “write” stays plain."
    zh: "說的是下個月；will 後面用原形 write。"

- id: 22
  type: blank
  sentence: "How long [will the boat trip take] tomorrow?"
  subject: the boat trip
  person: he
  verb: take
  form: question
  reason:
    en: "Put “will” before “the boat trip”, and keep “take” plain."
    zh: "把 will 放在主語前面，take 用原形。"

- id: 23
  type: choice
  sentence: "My cat [won't eat] that broccoli."
  subject: My cat
  person: he
  verb: eat
  form: negative
  distractors:
    - won't eats
    - won't ate
    - isn't eat
  reason:
    en: "After “won't”, the verb stays plain: “won't eat”."
    zh: "won't 後面用動詞原形，所以是 won't eat。"

- id: 24
  type: blank
  sentence: "This injection [won't hurt] very much."
  subject: This injection
  person: he
  verb: hurt
  form: negative
  reason:
    en: "“Will not” can be “won't”. After it, “hurt” stays plain."
    zh: "will not 即是 won't，後面用原形 hurt。"

- id: 25
  type: choice
  sentence: "[Will your parents watch] the match next Friday?"
  subject: your parents
  person: they
  verb: watch
  form: question
  distractors:
    - Did your parents watch
    - Are your parents watch
    - Will your parents watching
  reason:
    en: "To ask about “next Friday”, use “Will”, then plain “watch”."
    zh: "問下星期五的事，用 Will 加原形 watch。"

- id: 26
  type: blank
  sentence: "Which song [will the choir sing] next?"
  subject: the choir
  person: he
  verb: sing
  form: question
  reason:
    en: "“Next” is after now. Put “will” before “the choir”."
    zh: "next 表示將來；把 will 放在主語前面。"

- id: 27
  type: choice
  sentence: "Wear a hat, and you [will not get] too hot."
  subject: you
  person: you
  verb: get
  form: negative
  distractors:
    - not will get
    - will get not
    - will not getting
  reason:
    en: "“Not” goes between “will” and plain “get”."
    zh: "not 要放在 will 和原形 get 之間。"

- id: 28
  type: blank
  sentence: "The twins [will be] ten next April."
  subject: The twins
  person: they
  verb: be
  reason:
    en: "“Next April” is after now, so say “will be”."
    zh: "next April 表示將來，用 will be。"

- id: 29
  type: choice
  sentence: "What [will you do] next Christmas?"
  subject: you
  person: you
  verb: do
  form: question
  distractors:
    - did you do
    - will you did
    - you will do
  reason:
    en: "To ask about “next Christmas”, put “will” before “you”."
    zh: "問將來的事，把 will 放在 you 前面。"

- id: 30
  type: choice
  sentence: "We [won't have] any homework tomorrow!"
  subject: We
  person: we
  verb: have
  form: negative
  distractors:
    - won't had
    - didn't have
    - don't will have
  reason:
    en: "“Tomorrow” is after now. After “won't”, “have” stays plain."
    zh: "tomorrow 表示將來；won't 後面用 have。"
