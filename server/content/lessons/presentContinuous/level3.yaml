- id: 1
  type: choice
  sentence: "Look out of the window, quickly! A monkey [is stealing] our oranges right now!"
  subject: A monkey
  person: he
  verb: steal
  distractors:
    - steals
    - are stealing
    - is steal
  reason:
    en: "“Right now” shows it is happening as we speak: “is stealing”."
    zh: "right now 表示正在發生，用 is stealing。"

- id: 2
  type: blank
  sentence: "Please turn the music down. I [am trying] to sleep at the moment."
  subject: I
  person: I
  verb: try
  contrast: presentSimple
  reason:
    en: "“At the moment” shows it is happening now: “am trying”."
    zh: "at the moment 表示正在發生，用 am trying。"

- id: 3
  type: choice
  sentence: "Let's ask Mia for help. She [knows] the way to the ferry pier."
  subject: She
  person: he
  verb: know
  tense: presentSimple
  distractors:
    - is knowing
    - know
    - knowing
  reason:
    en: "Knowing is not an action we can watch, so say “knows”."
    zh: "know 表示狀態，不用進行式，所以用 knows。"

- id: 4
  type: blank
  sentence: "What is that lovely smell? [Is Dad baking] bread in the kitchen right now?"
  subject: Dad
  person: he
  verb: bake
  form: question
  contrast: presentSimple
  reason:
    en: "“Right now” asks what is happening as we speak: “Is Dad baking”."
    zh: "right now 問正在發生的事，用現在進行式。"

- id: 5
  type: choice
  sentence: "Tom usually plays outside, but right now he [is lying] in bed with a fever."
  subject: he
  person: he
  verb: lie
  distractors:
    - lie
    - are lying
    - is lieing
  reason:
    en: "“Right now” shows it is happening, and “lie” becomes “lying”."
    zh: "right now 表示正在發生；lie 變成 lying。"

- id: 6
  type: blank
  sentence: "Look at the name inside. This pencil case [belongs] to Ben, not to you."
  subject: This pencil case
  person: he
  verb: belong
  tense: presentSimple
  contrast: presentContinuous
  reason:
    en: "“Belong” tells whose it is. It is not an action, so say “belongs”."
    zh: "belong 表示「屬於」，不是動作，用 belongs。"

- id: 7
  type: choice
  sentence: "Listen to those drums! The dragon boats [are racing] towards us at this very moment."
  subject: The dragon boats
  person: they
  verb: race
  distractors:
    - races
    - is racing
    - are raceing
  reason:
    en: "“At this very moment” means now. Many boats: “are racing”."
    zh: "龍舟此刻正在比賽；boats 是複數，配 are。"

- id: 8
  type: blank
  sentence: "You can't use the bathroom yet because Mum [is washing] the dog right now."
  subject: Mum
  person: he
  verb: wash
  contrast: presentSimple
  reason:
    en: "Mum is busy in there “right now”, so say “is washing”."
    zh: "right now 表示媽媽正在替狗洗澡，用 is washing。"

- id: 9
  type: choice
  sentence: "You can put your umbrella away. It [isn't raining] at the moment."
  subject: It
  person: he
  verb: rain
  form: negative
  distractors:
    - doesn't rain
    - doesn't raining
    - not raining
  reason:
    en: "“At the moment” is about right now, so say “isn't raining”."
    zh: "at the moment 指此刻，用 isn't raining。"

- id: 10
  type: choice
  sentence: "I can see the red sign, but what [does that long word mean]?"
  subject: that long word
  person: he
  verb: mean
  form: question
  tense: presentSimple
  distractors:
    - is that long word meaning
    - do that long word mean
    - does that long word means
  reason:
    en: "A word's meaning is not an action, so ask with “does” and “mean”."
    zh: "字的意思不是動作，所以用 does 和 mean。"

- id: 11
  type: blank
  sentence: "Don't move, Amy! A big bee [is crawling] up your sleeve right now."
  subject: A big bee
  person: he
  verb: crawl
  contrast: presentSimple
  reason:
    en: "“Right now” shows it is happening as we speak: “is crawling”."
    zh: "right now 表示正在發生，用 is crawling。"

- id: 12
  type: choice
  sentence: "Hello, Grandma! We [are sitting] on the train now, so see you soon."
  subject: We
  person: we
  verb: sit
  distractors:
    - sits
    - are siting
    - sitting
  reason:
    en: "“Now” shows it is happening. Double the t: “are sitting”."
    zh: "now 表示正在發生；sit 要重複 t 再加 ing。"

- id: 13
  type: blank
  sentence: "The bats are asleep now. Like most bats, they only [fly] at night."
  subject: they
  person: they
  verb: fly
  tense: presentSimple
  contrast: presentContinuous
  reason:
    en: "They are asleep now. “At night” tells us their habit: “fly”."
    zh: "蝙蝠正在睡覺；晚上才飛是習性，用 fly。"

- id: 14
  type: choice
  sentence: "The flat is very quiet. What [are the twins doing] at this very moment?"
  subject: the twins
  person: they
  verb: do
  form: question
  distractors:
    - do the twins do
    - is the twins doing
    - does the twins do
  reason:
    en: "“At this very moment” means now. Twins are “they”, so use “are”."
    zh: "問此刻正在做甚麼；twins 是複數，配 are。"

- id: 15
  type: blank
  sentence: "Look at the stage! The magician [is putting] a rabbit into his hat right now."
  subject: The magician
  person: he
  verb: put
  contrast: presentSimple
  reason:
    en: "“Look” and “right now” show it is happening: “is putting”."
    zh: "right now 表示正在發生，用 is putting。"

- id: 16
  type: choice
  sentence: "Come and see! One of my baby hamsters [is opening] its eyes."
  subject: One of my baby hamsters
  person: he
  verb: open
  distractors:
    - are opening
    - open
    - opening
  reason:
    en: "It is happening now to just “one” hamster, so use “is”."
    zh: "主語是 one，只有一隻倉鼠，所以配 is。"

- id: 17
  type: blank
  sentence: "My uncle is a farmer. He [owns] twenty goats and one very noisy goose."
  subject: He
  person: he
  verb: own
  tense: presentSimple
  contrast: presentContinuous
  reason:
    en: "“Own” tells what is his. It is not an action, so say “owns”."
    zh: "own 表示「擁有」，不是動作，用 owns。"

- id: 18
  type: choice
  sentence: "Shall I take your plate, Ben? You [aren't eating] anything at the moment."
  subject: You
  person: you
  verb: eat
  form: negative
  distractors:
    - don't eating
    - isn't eating
    - doesn't eat
  reason:
    en: "“At the moment” is about now, and “you” goes with “aren't eating”."
    zh: "說的是此刻；you 配 aren't eating。"

- id: 19
  type: blank
  sentence: "Grandpa can't hear you. Look, he [is listening] to opera on his headphones right now."
  subject: he
  person: he
  verb: listen
  contrast: presentSimple
  reason:
    en: "“Look” and “right now” show it is happening: “is listening”."
    zh: "right now 表示正在發生，用 is listening。"

- id: 20
  type: choice
  sentence: "My cousin Amy is very easy to spot because she [has] bright red hair."
  subject: she
  person: he
  verb: have
  tense: presentSimple
  distractors:
    - is having
    - have
    - are having
  reason:
    en: "Her hair colour is not an action, so say “has”."
    zh: "這裏的 have 表示「有」，不是動作，用 has。"

- id: 21
  type: blank
  sentence: "Can you call back later? We [are having] dinner with our cousins right now."
  subject: We
  person: we
  verb: have
  contrast: presentSimple
  reason:
    en: "“Having dinner” is an action, and it is happening “right now”."
    zh: "吃晚飯是動作，而且正在發生，用 are having。"

- id: 22
  type: choice
  sentence: "Quick, get a towel! Water [is dripping] onto your books right now."
  subject: Water
  person: he
  verb: drip
  distractors:
    - drips
    - are dripping
    - drip
  reason:
    en: "“Right now” shows it is happening as we speak: “is dripping”."
    zh: "right now 表示正在發生，用 is dripping。"

- id: 23
  type: blank
  sentence: "I can hear you giggling in there. [Are you hiding] under my bed right now?"
  subject: you
  person: you
  verb: hide
  form: question
  contrast: presentSimple
  reason:
    en: "“Right now” asks what is happening as we speak: “Are you hiding”."
    zh: "right now 問正在發生的事，用現在進行式。"

- id: 24
  type: choice
  sentence: "It is a fact that our hearts [have] four parts inside them."
  subject: our hearts
  person: they
  verb: have
  tense: presentSimple
  distractors:
    - are having
    - has
    - is having
  reason:
    en: "This “fact” is always true, and hearts are “they”: “have”."
    zh: "這是不變的事實；hearts 是複數，用 have。"

- id: 25
  type: choice
  sentence: "The park is beautiful tonight. All the children [are carrying] bright paper lanterns."
  subject: All the children
  person: they
  verb: carry
  distractors:
    - is carrying
    - carries
    - are carring
  reason:
    en: "Children go with “are”. Keep the y in “carry”: “carrying”."
    zh: "children 配 are；carry 保留 y 再加 ing。"

- id: 26
  type: blank
  sentence: "Miss Lee is busy at the moment. Look, she [is marking] our spelling tests."
  subject: she
  person: he
  verb: mark
  contrast: presentSimple
  reason:
    en: "“At the moment” and “Look” show it is happening now: “is marking”."
    zh: "at the moment 表示正在發生，用 is marking。"

- id: 27
  type: choice
  sentence: "Everybody is looking for you, Tom! Why [are you standing] out here in the cold?"
  subject: you
  person: you
  verb: stand
  form: question
  distractors:
    - you are standing
    - do you standing
    - is you standing
  reason:
    en: "It is happening now. In this question, “are” comes before “you”."
    zh: "事情正在發生；問句把 are 放在 you 前面。"

- id: 28
  type: blank
  sentence: "A dragon under your bed? That is silly, Tom! I [don't believe] in dragons."
  subject: I
  person: I
  verb: believe
  form: negative
  tense: presentSimple
  contrast: presentContinuous
  reason:
    en: "Believing is not an action, so say “don't believe”."
    zh: "believe 表示想法，所以用 don't believe。"

- id: 29
  type: choice
  sentence: "Look at me, Mum! I [am riding] my bike without any help right now!"
  subject: I
  person: I
  verb: ride
  distractors:
    - riding
    - am rideing
    - is riding
  reason:
    en: "“Right now” shows it is happening. Drop the e: “am riding”."
    zh: "right now 表示正在發生；ride 要去掉 e。"

- id: 30
  type: blank
  sentence: "Oh no, the typhoon is here! Listen, the windows [are shaking] right now."
  subject: the windows
  person: they
  verb: shake
  contrast: presentSimple
  reason:
    en: "“Listen” and “right now” show it is happening: “are shaking”."
    zh: "right now 表示正在發生，用 are shaking。"
