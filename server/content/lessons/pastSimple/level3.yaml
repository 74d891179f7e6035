- id: 1
  type: choice
  sentence: "We had a picnic last Sunday, and a wild pig [ran] away with our sandwiches."
  subject: a wild pig
  person: he
  verb: run
  distractors:
    - runs
    - is running
    - runned
  reason:
    en: "It happened “last Sunday”, so “run” becomes “ran”."
    zh: "事情在上星期日發生，run 要變成 ran。"

- id: 2
  type: blank
  sentence: "Dad usually drives to work, but yesterday he [took] the train instead."
  subject: he
  person: he
  verb: take
  contrast: presentSimple
  reason:
    en: "This part is about “yesterday”, so “take” becomes “took”."
    zh: "這部分說的是 yesterday，take 要變成 took。"

- id: 3
  type: choice
  sentence: "Listen! Someone [is playing] the piano upstairs right now, and it sounds lovely."
  subject: Someone
  person: he
  verb: play
  tense: presentContinuous
  distractors:
    - played
    - play
    - are playing
  reason:
    en: "“Right now” shows it is happening as we speak: “is playing”."
    zh: "right now 表示正在發生，用 is playing。"

- id: 4
  type: blank
  sentence: "Tom has a plaster on his knee because he [fell] off his scooter yesterday."
  subject: he
  person: he
  verb: fall
  contrast: presentContinuous
  reason:
    en: "The fall was “yesterday”, so say “fell”."
    zh: "跌倒是昨天的事，所以 fall 要變成 fell。"

- id: 5
  type: choice
  sentence: "When Grandma was a little girl, she [didn't have] a television at home."
  subject: she
  person: he
  verb: have
  form: negative
  distractors:
    - doesn't have
    - didn't had
    - isn't having
  reason:
    en: "Grandma's childhood is over. Use “didn't”, and keep “have”."
    zh: "奶奶小時候是過去，用 didn't，have 不變。"

- id: 6
  type: blank
  sentence: "My brother hated carrots last year. He is bigger now, and he [likes] them."
  subject: he
  person: he
  verb: like
  tense: presentSimple
  contrast: pastSimple
  reason:
    en: "“Now” shows how he feels today, so say “likes”."
    zh: "now 表示他現在的喜好，所以用 likes。"

- id: 7
  type: choice
  sentence: "That is a beautiful kite, Mia! [Did you make] it yourself last weekend?"
  subject: you
  person: you
  verb: make
  form: question
  distractors:
    - Do you make
    - Did you made
    - Are you making
  reason:
    en: "Ask about “last weekend” with “Did”, and keep “make” the same."
    zh: "問上週末的事用 Did，make 保持原形。"

- id: 8
  type: blank
  sentence: "Last night, we were nearly home when it suddenly [began] to rain."
  subject: it
  person: he
  verb: begin
  contrast: presentSimple
  reason:
    en: "It happened “last night”, so “begin” becomes “began”."
    zh: "事情在昨晚發生，begin 要變成 began。"

- id: 9
  type: choice
  sentence: "I was very thirsty after yesterday's race, so I [drank] two bottles of water."
  subject: I
  person: I
  verb: drink
  distractors:
    - drink
    - am drinking
    - drinked
  reason:
    en: "The race was “yesterday”, so “drink” becomes “drank”."
    zh: "比賽在昨天，所以 drink 要變成 drank。"

- id: 10
  type: choice
  sentence: "We lived in the city last year, but these days we [live] on an island."
  subject: we
  person: we
  verb: live
  tense: presentSimple
  distractors:
    - lived
    - lives
    - living
  reason:
    en: "“These days” means now, not last year, so say “live”."
    zh: "these days 指現在，不是去年，所以用 live。"

- id: 11
  type: blank
  sentence: "Ben is very hungry this morning because he [didn't eat] much dinner last night."
  subject: he
  person: he
  verb: eat
  form: negative
  contrast: presentContinuous
  reason:
    en: "Dinner was “last night”, so say “didn't eat”."
    zh: "晚飯是昨晚的事，所以用 didn't eat。"

- id: 12
  type: choice
  sentence: "Our teacher [brought] her pet tortoise to school last Friday, and everyone loved it."
  subject: Our teacher
  person: he
  verb: bring
  distractors:
    - brings
    - bringed
    - is bringing
  reason:
    en: "It happened “last Friday”, so “bring” becomes “brought”."
    zh: "上星期五是過去，bring 要變成 brought。"

- id: 13
  type: blank
  sentence: "Mum finished work an hour ago. Look, she [is waving] at us right now!"
  subject: she
  person: he
  verb: wave
  tense: presentContinuous
  contrast: pastSimple
  reason:
    en: "“Look” and “right now” show it is happening: “is waving”."
    zh: "right now 表示正在發生，用 is waving。"

- id: 14
  type: choice
  sentence: "I looked for you at the library yesterday. Where [were you]?"
  subject: you
  person: you
  verb: be
  form: question
  distractors:
    - was you
    - did you
    - did you be
  reason:
    en: "We are asking about “yesterday”, and “you” goes with “were”."
    zh: "問的是昨天的事；you 配 were。"

- id: 15
  type: blank
  sentence: "My parents [met] at a bus stop on a rainy day twelve years ago."
  subject: My parents
  person: they
  verb: meet
  contrast: presentSimple
  reason:
    en: "“Twelve years ago” is in the past, so “meet” becomes “met”."
    zh: "ago 表示過去，所以 meet 要變成 met。"

- id: 16
  type: choice
  sentence: "At last year's sports day, Mia [threw] the beanbag further than anyone else."
  subject: Mia
  person: he
  verb: throw
  distractors:
    - throws
    - throwed
    - thrown
  reason:
    en: "It happened “last year”, so “throw” becomes “threw”."
    zh: "事情在去年發生，throw 要變成 threw。"

- id: 17
  type: blank
  sentence: "Your hair looks so short today! [Did your mum cut] it last night?"
  subject: your mum
  person: he
  verb: cut
  form: question
  contrast: presentContinuous
  reason:
    en: "Ask about “last night” with “Did”, and keep “cut” the same."
    zh: "問昨晚的事用 Did，cut 保持原形。"

- id: 18
  type: choice
  sentence: "The puppy was sleepy earlier, but look! He [is chasing] his tail right now."
  subject: He
  person: he
  verb: chase
  tense: presentContinuous
  distractors:
    - chased
    - chase
    - is chase
  reason:
    en: "“Look” and “right now” show it is happening: “is chasing”."
    zh: "right now 表示正在發生，用 is chasing。"

- id: 19
  type: blank
  sentence: "I always bring my recorder on Mondays, but last Monday I [forgot] it."
  subject: I
  person: I
  verb: forget
  contrast: presentSimple
  reason:
    en: "This part is about “last Monday”, so “forget” becomes “forgot”."
    zh: "這部分說上星期一，forget 要變成 forgot。"

- id: 20
  type: choice
  sentence: "Grandpa told us a ghost story last night, but it [didn't scare] me at all."
  subject: it
  person: he
  verb: scare
  form: negative
  distractors:
    - didn't scared
    - don't scare
    - wasn't scare
  reason:
    en: "For “last night”, use “didn't”, and keep “scare” the same."
    zh: "昨晚的事用 didn't，scare 保持原形。"

- id: 21
  type: blank
  sentence: "I was only six last year, but I [am] seven years old now."
  subject: I
  person: I
  verb: be
  tense: presentSimple
  contrast: pastSimple
  reason:
    en: "“Now” tells us about today, so say “am”."
    zh: "now 表示現在，所以用 am。"

- id: 22
  type: choice
  sentence: "What [did Tom say] when he saw his birthday cake yesterday?"
  subject: Tom
  person: he
  verb: say
  form: question
  distractors:
    - does Tom say
    - did Tom said
    - is Tom saying
  reason:
    en: "Ask about “yesterday” with “did”, and keep “say” the same."
    zh: "問昨天的事用 did，say 保持原形。"

- id: 23
  type: blank
  sentence: "The floor is clean now because Dad and I [swept] it ten minutes ago."
  subject: Dad and I
  person: we
  verb: sweep
  contrast: presentContinuous
  reason:
    en: "“Ten minutes ago” is in the past, so “sweep” becomes “swept”."
    zh: "ago 表示過去，所以 sweep 要變成 swept。"

- id: 24
  type: choice
  sentence: "Amy is not shy any more. These days, she [talks] to everyone at recess."
  subject: she
  person: he
  verb: talk
  tense: presentSimple
  distractors:
    - talked
    - talk
    - talking
  reason:
    en: "“These days” shows her habit now, so say “talks”."
    zh: "These days 表示現在的習慣，用 talks。"

- id: 25
  type: blank
  sentence: "Long ago, people [built] the Great Wall with their hands and simple tools."
  subject: people
  person: they
  verb: build
  contrast: presentSimple
  reason:
    en: "“Long ago” is in the past, so “build” becomes “built”."
    zh: "Long ago 表示過去，build 要變成 built。"

- id: 26
  type: choice
  sentence: "The thunder was so loud last night that our cat [hid] inside the wardrobe."
  subject: our cat
  person: he
  verb: hide
  distractors:
    - hides
    - is hiding
    - hided
  reason:
    en: "It happened “last night”, so “hide” becomes “hid”."
    zh: "事情在昨晚發生，hide 要變成 hid。"

- id: 27
  type: blank
  sentence: "Please don't go into the hall. The girls [are taking] a test there right now."
  subject: The girls
  person: they
  verb: take
  tense: presentContinuous
  contrast: pastSimple
  reason:
    en: "“Right now” shows it is happening as we speak: “are taking”."
    zh: "right now 表示正在發生，用 are taking。"

- id: 28
  type: choice
  sentence: "We went to the market yesterday, but we [didn't buy] any fish there."
  subject: we
  person: we
  verb: buy
  form: negative
  distractors:
    - don't buy
    - didn't bought
    - weren't buy
  reason:
    en: "For “yesterday”, use “didn't”, and keep “buy” the same."
    zh: "昨天的事用 didn't，buy 保持原形。"

- id: 29
  type: blank
  sentence: "How many red packets [did you get] last Chinese New Year, Ben?"
  subject: you
  person: you
  verb: get
  form: question
  contrast: presentSimple
  reason:
    en: "“Last Chinese New Year” is over, so ask “did you get”."
    zh: "上一個農曆新年已過去，用 did you get。"

- id: 30
  type: choice
  sentence: "My uncle [sent] me this postcard from London two weeks ago."
  subject: My uncle
  person: he
  verb: send
  distractors:
    - sends
    - sended
    - is sending
  reason:
    en: "“Two weeks ago” is in the past, so “send” becomes “sent”."
    zh: "ago 表示過去，所以 send 要變成 sent。"
