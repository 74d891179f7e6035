- id: 1
  type: choice
  sentence: "Look! Tom [is running] after his hat."
  subject: Tom
  person: he
  verb: run
  distractors:
    - is runing
    - are running
    - running
  reason:
    en: "Tom goes with “is”. Double the n in “run”: “running”."
    zh: "Tom 配 is；run 要重複 n 再加 ing。"

- id: 2
  type: blank
  sentence: "Grandma [is making] dumplings in the kitchen."
  subject: Grandma
  person: he
  verb: make
  reason:
    en: "Grandma goes with “is”. Drop the e in “make”: “making”."
    zh: "Grandma 配 is；make 要去掉 e 再加 ing。"

- id: 3
  type: choice
  sentence: "I [am not watching] television now."
  subject: I
  person: I
  verb: watch
  form: negative
  distractors:
    - don't watching
    - not watching
    - am not watch
  reason:
    en: "With “I”, say “am not”, then “watching”."
    zh: "主語是 I，用 am not 加 watching。"

- id: 4
  type: blank
  sentence: "[Are you listening] to me?"
  subject: you
  person: you
  verb: listen
  form: question
  reason:
    en: "To ask, put “Are” before “you”, then say “listening”."
    zh: "問句把 Are 放在 you 前面，listen 加 ing。"

- id: 5
  type: choice
  sentence: "What [is Mia holding] in her hand?"
  subject: Mia
  person: he
  verb: hold
  form: question
  distractors:
    - Mia is holding
    - does Mia holding
    - is Mia hold
  reason:
    en: "In this question, “is” comes before Mia, and “hold” needs ing."
    zh: "問句把 is 放在 Mia 前面，hold 要加 ing。"

- id: 6
  type: blank
  sentence: "The lift [isn't working] today."
  subject: The lift
  person: he
  verb: work
  form: negative
  reason:
    en: "The lift is an “it”, so say “isn't working”."
    zh: "升降機即是 it，所以用 isn't working。"

- id: 7
  type: choice
  sentence: "We [are writing] Christmas cards at the moment."
  subject: We
  person: we
  verb: write
  distractors:
    - are writeing
    - are writting
    - is writing
  reason:
    en: "“We” goes with “are”. Drop the e in “write”: “writing”."
    zh: "we 配 are；write 要去掉 e 再加 ing。"

- id: 8
  type: blank
  sentence: "Three turtles [are swimming] in the pond."
  subject: Three turtles
  person: they
  verb: swim
  reason:
    en: "Three turtles go with “are”. Double the m: “swimming”."
    zh: "三隻龜配 are；swim 要重複 m 再加 ing。"

- id: 9
  type: choice
  sentence: "[Is it snowing] outside now?"
  subject: it
  person: he
  verb: snow
  form: question
  distractors:
    - Does it snowing
    - Is it snow
    - Are it snowing
  reason:
    en: "To ask about now, put “Is” before “it”, then say “snowing”."
    zh: "問現在的情況，用 Is it 加 snowing。"

- id: 10
  type: blank
  sentence: "The boys [aren't fighting]. It is only a game."
  subject: The boys
  person: they
  verb: fight
  form: negative
  reason:
    en: "The boys are “they”, so say “aren't fighting”."
    zh: "The boys 即是 they，用 aren't fighting。"

- id: 11
  type: choice
  sentence: "Our cat [is sitting] on my homework again."
  subject: Our cat
  person: he
  verb: sit
  distractors:
    - is siting
    - sitting
    - is sit
  reason:
    en: "One cat goes with “is”. Double the t in “sit”: “sitting”."
    zh: "一隻貓配 is；sit 要重複 t 再加 ing。"

- id: 12
  type: blank
  sentence: "Why [is the baby laughing] at Grandpa?"
  subject: the baby
  person: he
  verb: laugh
  form: question
  reason:
    en: "Put “is” before “the baby”, then say “laughing”."
    zh: "把 is 放在 the baby 前面，laugh 加 ing。"

- id: 13
  type: choice
  sentence: "Ben [isn't wearing] his school tie today."
  subject: Ben
  person: he
  verb: wear
  form: negative
  distractors:
    - doesn't wearing
    - aren't wearing
    - isn't wear
  reason:
    en: "Ben goes with “isn't”, and “wear” needs ing."
    zh: "Ben 配 isn't，wear 後面要加 ing。"

- id: 14
  type: blank
  sentence: "I [am taking] a photo of the pandas."
  subject: I
  person: I
  verb: take
  reason:
    en: "“I” goes with “am”. Drop the e in “take”: “taking”."
    zh: "I 配 am；take 要去掉 e 再加 ing。"

- id: 15
  type: choice
  sentence: "Where [are those ants going] with my biscuit?"
  subject: those ants
  person: they
  verb: go
  form: question
  distractors:
    - is those ants going
    - do those ants going
    - are those ants go
  reason:
    en: "“Those ants” are “they”, so ask with “are”, then “going”."
    zh: "those ants 是複數，用 are 發問，go 加 ing。"

- id: 16
  type: blank
  sentence: "Dad [is lying] on the sofa."
  subject: Dad
  person: he
  verb: lie
  reason:
    en: "Dad goes with “is”. Change the ie in “lie” to y: “lying”."
    zh: "Dad 配 is；lie 要把 ie 改成 y 再加 ing。"

- id: 17
  type: choice
  sentence: "The lions [are dancing] to the drums."
  subject: The lions
  person: they
  verb: dance
  distractors:
    - are danceing
    - is dancing
    - dancing
  reason:
    en: "The lions go with “are”. Drop the e in “dance”: “dancing”."
    zh: "lions 配 are；dance 要去掉 e 再加 ing。"

- id: 18
  type: blank
  sentence: "I [am not joking]. There really is a frog here!"
  subject: I
  person: I
  verb: joke
  form: negative
  reason:
    en: "With “I”, say “am not”. Drop the e in “joke”: “joking”."
    zh: "I 配 am not；joke 要去掉 e 再加 ing。"

- id: 19
  type: choice
  sentence: "[Am I speaking] too loudly?"
  subject: I
  person: I
  verb: speak
  form: question
  distractors:
    - Is I speaking
    - Do I speaking
    - Am I speak
  reason:
    en: "To ask, put “Am” before “I”, then say “speaking”."
    zh: "問句把 Am 放在 I 前面，speak 加 ing。"

- id: 20
  type: blank
  sentence: "Amy [is cutting] her birthday cake."
  subject: Amy
  person: he
  verb: cut
  reason:
    en: "Amy goes with “is”. Double the t in “cut”: “cutting”."
    zh: "Amy 配 is；cut 要重複 t 再加 ing。"

- id: 21
  type: choice
  sentence: "The cars [aren't moving] at all."
  subject: The cars
  person: they
  verb: move
  form: negative
  distractors:
    - aren't moveing
    - isn't moving
    - don't moving
  reason:
    en: "The cars go with “aren't”. Drop the e in “move”: “moving”."
    zh: "cars 配 aren't；move 去掉 e 再加 ing。"

- id: 22
  type: blank
  sentence: "[Is your sister using] the computer now?"
  subject: your sister
  person: he
  verb: use
  form: question
  reason:
    en: "Put “Is” before “your sister”. Drop the e in “use”: “using”."
    zh: "用 Is 發問；use 要去掉 e 再加 ing。"

- id: 23
  type: choice
  sentence: "Tom [is studying] for his dictation now."
  subject: Tom
  person: he
  verb: study
  distractors:
    - is studing
    - is studiing
    - studying
  reason:
    en: "Tom goes with “is”. Keep the y in “study”: “studying”."
    zh: "Tom 配 is；study 保留 y，直接加 ing。"

- id: 24
  type: blank
  sentence: "Mum and Dad [are shopping] at the market."
  subject: Mum and Dad
  person: they
  verb: shop
  reason:
    en: "Mum and Dad go with “are”. Double the p: “shopping”."
    zh: "爸媽是兩個人，配 are；shop 要重複 p。"

- id: 25
  type: choice
  sentence: "Mia [is tying] her shoelaces."
  subject: Mia
  person: he
  verb: tie
  distractors:
    - is tie
    - are tying
    - tying
  reason:
    en: "Mia goes with “is”. Change the ie in “tie” to y: “tying”."
    zh: "Mia 配 is；tie 要把 ie 改成 y 再加 ing。"

- id: 26
  type: blank
  sentence: "What [are the children painting] on the wall?"
  subject: the children
  person: they
  verb: paint
  form: question
  reason:
    en: "“Children” means more than one child, so ask with “are”."
    zh: "children 指多個孩子，所以用 are 發問。"

- id: 27
  type: choice
  sentence: "Hurry up! It [is getting] dark."
  subject: It
  person: he
  verb: get
  distractors:
    - is geting
    - is get
    - are getting
  reason:
    en: "“It” goes with “is”. Double the t in “get”: “getting”."
    zh: "it 配 is；get 要重複 t 再加 ing。"

- id: 28
  type: blank
  sentence: "The sun [isn't shining] at the moment."
  subject: The sun
  person: he
  verb: shine
  form: negative
  reason:
    en: "The sun goes with “isn't”. Drop the e in “shine”: “shining”."
    zh: "太陽配 isn't；shine 去掉 e 再加 ing。"

- id: 29
  type: choice
  sentence: "[Are they having] lunch now?"
  subject: they
  person: they
  verb: have
  form: question
  distractors:
    - Are they haveing
    - Do they having
    - Is they having
  reason:
    en: "Put “Are” before “they”. Drop the e in “have”: “having”."
    zh: "用 Are 發問；have 要去掉 e 再加 ing。"

- id: 30
  type: choice
  sentence: "Hey! You [aren't sharing] the crayons."
  subject: You
  person: you
  verb: share
  form: negative
  distractors:
    - don't sharing
    - not sharing
    - aren't share
  reason:
    en: "“You” goes with “aren't”. Drop the e in “share”: “sharing”."
    zh: "you 配 aren't；share 去掉 e 再加 ing。"
