- id: 1
  type: choice
  sentence: "Look! Ben [is jumping] on the bed."
  subject: Ben
  person: he
  verb: jump
  distractors:
    - are jumping
    - is jump
  reason:
    en: "“Look” shows it is happening now. Ben goes with “is jumping”."
    zh: "Look 表示正在發生；Ben 配 is jumping。"

- id: 2
  type: choice
  sentence: "I [am drawing] a dinosaur now."
  subject: I
  person: I
  verb: draw
  distractors:
    - is drawing
    - drawing
  reason:
    en: "“Now” shows it is happening. “I” goes with “am drawing”."
    zh: "now 表示正在發生；I 配 am drawing。"

- id: 3
  type: blank
  sentence: "The ducks [are eating] our bread!"
  subject: The ducks
  person: they
  verb: eat
  distractors:
    - is eating
    - are eat
  reason:
    en: "The ducks are “they”, so say “are eating”."
    zh: "The ducks 即是 they，用 are eating。"

- id: 4
  type: choice
  sentence: "Listen! The phone [is ringing]."
  subject: The phone
  person: he
  verb: ring
  distractors:
    - ringing
    - is ring
  reason:
    en: "“Listen” shows it is happening now. One phone: “is ringing”."
    zh: "Listen 表示正在發生；一部電話配 is。"

- id: 5
  type: blank
  sentence: "Mum [is talking] to Grandma now."
  subject: Mum
  person: he
  verb: talk
  distractors:
    - are talking
    - talking
  reason:
    en: "Mum is a “she”, so say “is talking”."
    zh: "Mum 即是 she，所以用 is talking。"

- id: 6
  type: choice
  sentence: "We [are waiting] for the minibus."
  subject: We
  person: we
  verb: wait
  distractors:
    - am waiting
    - are wait
  reason:
    en: "“We” goes with “are”, and “wait” needs ing."
    zh: "we 配 are，wait 後面要加 ing。"

- id: 7
  type: choice
  sentence: "Be careful! You [are standing] on my foot."
  subject: You
  person: you
  verb: stand
  distractors:
    - is standing
    - standing
  reason:
    en: "It is happening now, and “you” goes with “are standing”."
    zh: "事情正在發生；you 配 are standing。"

- id: 8
  type: blank
  sentence: "I [am cleaning] my room at the moment."
  subject: I
  person: I
  verb: clean
  distractors:
    - am clean
    - are cleaning
  reason:
    en: "“I” goes with “am”, and “clean” needs ing."
    zh: "I 配 am，clean 後面要加 ing。"

- id: 9
  type: choice
  sentence: "The kitten [is drinking] some water."
  subject: The kitten
  person: he
  verb: drink
  distractors:
    - drinking
    - are drinking
  reason:
    en: "One kitten goes with “is”: “is drinking”."
    zh: "一隻小貓配 is，所以用 is drinking。"

- id: 10
  type: blank
  sentence: "Tom and Amy [are singing] together."
  subject: Tom and Amy
  person: they
  verb: sing
  distractors:
    - is singing
    - singing
  reason:
    en: "Tom and Amy are “they”, so say “are singing”."
    zh: "Tom 和 Amy 即是 they，用 are singing。"

- id: 11
  type: choice
  sentence: "Dad [is cooking] rice right now."
  subject: Dad
  person: he
  verb: cook
  distractors:
    - is cook
    - cook
  reason:
    en: "“Right now” shows it is happening. Dad goes with “is cooking”."
    zh: "right now 表示正在發生，用 is cooking。"

- id: 12
  type: choice
  sentence: "Look! The leaves [are falling]."
  subject: The leaves
  person: they
  verb: fall
  distractors:
    - is falling
    - falls
  reason:
    en: "“Look” shows it is happening now. Many leaves: “are falling”."
    zh: "Look 表示正在發生；leaves 是複數，配 are。"

- id: 13
  type: blank
  sentence: "She [is reading] a comic now."
  subject: She
  person: he
  verb: read
  distractors:
    - reading
    - am reading
  reason:
    en: "“She” goes with “is”, and “read” needs ing."
    zh: "she 配 is，read 後面要加 ing。"

- id: 14
  type: choice
  sentence: "Wait! I [am looking] for my shoes."
  subject: I
  person: I
  verb: look
  distractors:
    - am look
    - looks
  reason:
    en: "It is happening now, and “I” goes with “am looking”."
    zh: "事情正在發生；I 配 am looking。"

- id: 15
  type: blank
  sentence: "They [are building] a sandcastle."
  subject: They
  person: they
  verb: build
  distractors:
    - building
    - is building
  reason:
    en: "“They” goes with “are”: “are building”."
    zh: "they 配 are，所以用 are building。"

- id: 16
  type: choice
  sentence: "The wind [is blowing] hard today."
  subject: The wind
  person: he
  verb: blow
  distractors:
    - are blowing
    - blowing
  reason:
    en: "The wind is an “it”, so say “is blowing”."
    zh: "風即是 it，所以用 is blowing。"

- id: 17
  type: choice
  sentence: "My friends [are playing] hide and seek."
  subject: My friends
  person: they
  verb: play
  distractors:
    - plays
    - are play
  reason:
    en: "“My friends” goes with “are”, and “play” needs ing."
    zh: "My friends 配 are，play 要加 ing。"

- id: 18
  type: blank
  sentence: "Grandpa [is watering] his flowers."
  subject: Grandpa
  person: he
  verb: water
  distractors:
    - watering
    - are watering
  reason:
    en: "Grandpa is a “he”, so say “is watering”."
    zh: "Grandpa 即是 he，用 is watering。"

- id: 19
  type: choice
  sentence: "Oh dear! My ice cream [is melting]."
  subject: My ice cream
  person: he
  verb: melt
  distractors:
    - am melting
    - is melt
  reason:
    en: "“My ice cream” is an “it”, so say “is melting”."
    zh: "雪糕即是 it，所以用 is melting。"

- id: 20
  type: blank
  sentence: "We [are learning] a new song."
  subject: We
  person: we
  verb: learn
  distractors:
    - are learn
    - is learning
  reason:
    en: "“We” goes with “are”, and “learn” needs ing."
    zh: "we 配 are，learn 後面要加 ing。"

- id: 21
  type: choice
  sentence: "He [is brushing] his teeth now."
  subject: He
  person: he
  verb: brush
  distractors:
    - brushing
    - brush
  reason:
    en: "“Now” shows it is happening. “He” goes with “is brushing”."
    zh: "now 表示正在發生；he 配 is brushing。"

- id: 22
  type: choice
  sentence: "The girls [are picking] strawberries."
  subject: The girls
  person: they
  verb: pick
  distractors:
    - is picking
    - are pick
  reason:
    en: "The girls are “they”, so say “are picking”."
    zh: "The girls 即是 they，用 are picking。"

- id: 23
  type: blank
  sentence: "Look! A snail [is climbing] the wall."
  subject: A snail
  person: he
  verb: climb
  distractors:
    - climbing
    - is climb
  reason:
    en: "“Look” shows it is happening now. One snail: “is climbing”."
    zh: "Look 表示正在發生；一隻蝸牛配 is。"

- id: 24
  type: choice
  sentence: "I [am wearing] my new boots today."
  subject: I
  person: I
  verb: wear
  distractors:
    - are wearing
    - is wearing
  reason:
    en: "“I” goes with “am”: “am wearing”."
    zh: "I 配 am，所以用 am wearing。"

- id: 25
  type: blank
  sentence: "Well done! You [are doing] very well."
  subject: You
  person: you
  verb: do
  distractors:
    - is doing
    - are do
  reason:
    en: "“You” goes with “are”, and “do” needs ing."
    zh: "you 配 are，do 後面要加 ing。"

- id: 26
  type: choice
  sentence: "Miss Lee [is opening] the windows now."
  subject: Miss Lee
  person: he
  verb: open
  distractors:
    - are opening
    - opening
  reason:
    en: "Miss Lee is a “she”, so say “is opening”."
    zh: "Miss Lee 即是 she，用 is opening。"

- id: 27
  type: blank
  sentence: "Listen! Two dogs [are barking] outside."
  subject: Two dogs
  person: they
  verb: bark
  distractors:
    - is barking
    - barks
  reason:
    en: "Two dogs are “they”, so say “are barking”."
    zh: "兩隻狗即是 they，所以用 are barking。"

- id: 28
  type: choice
  sentence: "Mia and I [are helping] Mum now."
  subject: Mia and I
  person: we
  verb: help
  distractors:
    - am helping
    - is helping
  reason:
    en: "“Mia and I” means “we”, so say “are helping”."
    zh: "Mia and I 即是 we，所以配 are。"

- id: 29
  type: blank
  sentence: "The ferry [is crossing] the harbour."
  subject: The ferry
  person: he
  verb: cross
  distractors:
    - are crossing
    - is cross
  reason:
    en: "The ferry is an “it”, so say “is crossing”."
    zh: "渡輪即是 it，所以用 is crossing。"

- id: 30
  type: choice
  sentence: "My little brother [is crying] again."
  subject: My little brother
  person: he
  verb: cry
  distractors:
    - is cry
    - am crying
  reason:
    en: "“My little brother” goes with “is”, and “cry” needs ing."
    zh: "弟弟即是 he，配 is；cry 要加 ing。"
