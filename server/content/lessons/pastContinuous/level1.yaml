- id: 1
  type: choice
  sentence: "At eight last night, I [was reading]."
  subject: I
  person: I
  verb: read
  distractors:
    - am reading
    - were reading
  reason:
    en: "“Last night” is over, and “I” goes with “was reading”."
    zh: "last night 表示過去；I 配 was reading。"

- id: 2
  type: choice
  sentence: "We [were eating] when the phone rang."
  subject: We
  person: we
  verb: eat
  distractors:
    - was eating
    - are eating
  reason:
    en: "“Rang” shows the past, and “we” goes with “were eating”."
    zh: "rang 表示過去；we 配 were eating。"

- id: 3
  type: blank
  sentence: "It [was raining] at noon yesterday."
  subject: It
  person: he
  verb: rain
  distractors:
    - were raining
    - was rain
  reason:
    en: "“It” goes with “was”, and “rain” needs ing."
    zh: "it 配 was，rain 後面要加 ing。"

- id: 4
  type: choice
  sentence: "Ben [was drawing] when I saw him."
  subject: Ben
  person: he
  verb: draw
  distractors:
    - drawing
    - was draw
  reason:
    en: "Ben was in the middle of it when I saw him: “was drawing”."
    zh: "我看見 Ben 時他正在畫畫，用 was drawing。"

- id: 5
  type: blank
  sentence: "The birds [were singing] when I woke up."
  subject: The birds
  person: they
  verb: sing
  distractors:
    - was singing
    - singing
  reason:
    en: "The birds are “they”, so say “were singing”."
    zh: "The birds 即是 they，用 were singing。"

- id: 6
  type: choice
  sentence: "Dad [was working] at ten last night."
  subject: Dad
  person: he
  verb: work
  distractors:
    - is working
    - works
  reason:
    en: "“At ten last night” is a past time, so say “was working”."
    zh: "昨晚十時是過去的時間，用 was working。"

- id: 7
  type: choice
  sentence: "You [were talking] in your sleep last night!"
  subject: You
  person: you
  verb: talk
  distractors:
    - was talking
    - were talk
  reason:
    en: "“Last night” is over, and “you” goes with “were talking”."
    zh: "last night 表示過去；you 配 were。"

- id: 8
  type: blank
  sentence: "Amy [was crying], so I hugged her."
  subject: Amy
  person: he
  verb: cry
  distractors:
    - is crying
    - was cry
  reason:
    en: "“Hugged” shows the past, and Amy goes with “was crying”."
    zh: "hugged 表示過去；Amy 配 was crying。"

- id: 9
  type: choice
  sentence: "This time yesterday, they [were flying] kites."
  subject: they
  person: they
  verb: fly
  distractors:
    - are flying
    - flying
  reason:
    en: "“This time yesterday” is a past time, so say “were flying”."
    zh: "昨天這個時候是過去，用 were flying。"

- id: 10
  type: blank
  sentence: "I [was brushing] my hair when you knocked."
  subject: I
  person: I
  verb: brush
  distractors:
    - am brushing
    - was brush
  reason:
    en: "“Knocked” shows the past, and “I” goes with “was brushing”."
    zh: "knocked 表示過去；I 配 was brushing。"

- id: 11
  type: choice
  sentence: "The cat [was sleeping] when we left."
  subject: The cat
  person: he
  verb: sleep
  distractors:
    - were sleeping
    - sleeps
  reason:
    en: "“Left” shows the past. One cat goes with “was sleeping”."
    zh: "left 表示過去；一隻貓配 was sleeping。"

- id: 12
  type: choice
  sentence: "Mia and Tom [were playing] at four yesterday."
  subject: Mia and Tom
  person: they
  verb: play
  distractors:
    - was playing
    - were play
  reason:
    en: "Mia and Tom are “they”, so say “were playing”."
    zh: "Mia 和 Tom 即是 they，用 were playing。"

- id: 13
  type: blank
  sentence: "Grandma [was cooking] soup when we arrived."
  subject: Grandma
  person: he
  verb: cook
  distractors:
    - cooking
    - were cooking
  reason:
    en: "Grandma is a “she”, so say “was cooking”."
    zh: "Grandma 即是 she，用 was cooking。"

- id: 14
  type: choice
  sentence: "While I [was walking], I found a coin."
  subject: I
  person: I
  verb: walk
  distractors:
    - am walking
    - was walk
  reason:
    en: "“While” shows I was in the middle of it: “was walking”."
    zh: "While 表示當時正在走路，用 was walking。"

- id: 15
  type: blank
  sentence: "We [were watching] cartoons an hour ago."
  subject: We
  person: we
  verb: watch
  distractors:
    - are watching
    - was watching
  reason:
    en: "“An hour ago” is in the past, and “we” goes with “were”."
    zh: "an hour ago 表示過去；we 配 were。"

- id: 16
  type: choice
  sentence: "The baby [was laughing] a minute ago."
  subject: The baby
  person: he
  verb: laugh
  distractors:
    - is laughing
    - laughing
  reason:
    en: "“A minute ago” is in the past, so say “was laughing”."
    zh: "a minute ago 表示過去，用 was laughing。"

- id: 17
  type: choice
  sentence: "The boys [were shouting] when Miss Lee came."
  subject: The boys
  person: they
  verb: shout
  distractors:
    - shouts
    - was shouting
  reason:
    en: "“Came” shows the past, and the boys go with “were shouting”."
    zh: "came 表示過去；boys 是複數，配 were。"

- id: 18
  type: blank
  sentence: "She [was wearing] a yellow raincoat yesterday."
  subject: She
  person: he
  verb: wear
  distractors:
    - is wearing
    - was wear
  reason:
    en: "“Yesterday” is over, and “she” goes with “was wearing”."
    zh: "yesterday 表示過去；she 配 was wearing。"

- id: 19
  type: choice
  sentence: "The wind [was blowing] all last night."
  subject: The wind
  person: he
  verb: blow
  distractors:
    - were blowing
    - is blowing
  reason:
    en: "“All last night” is over. The wind goes with “was blowing”."
    zh: "說的是昨晚；風即是 it，配 was。"

- id: 20
  type: blank
  sentence: "They [were cleaning] the windows at nine yesterday."
  subject: They
  person: they
  verb: clean
  distractors:
    - were clean
    - cleaning
  reason:
    en: "“They” goes with “were”, and “clean” needs ing."
    zh: "they 配 were，clean 後面要加 ing。"

- id: 21
  type: choice
  sentence: "Grandpa [was fishing] when his hat blew away."
  subject: Grandpa
  person: he
  verb: fish
  distractors:
    - fishing
    - is fishing
  reason:
    en: "“Blew” shows the past. He was in the middle of it: “was fishing”."
    zh: "帽子被吹走時他正在釣魚，用 was fishing。"

- id: 22
  type: choice
  sentence: "My feet [were hurting] after yesterday's long walk."
  subject: My feet
  person: they
  verb: hurt
  distractors:
    - was hurting
    - hurts
  reason:
    en: "The walk was “yesterday”. Two feet go with “were hurting”."
    zh: "說的是昨天；feet 是複數，配 were。"

- id: 23
  type: blank
  sentence: "He [was drinking] juice when he sneezed."
  subject: He
  person: he
  verb: drink
  distractors:
    - drinks
    - were drinking
  reason:
    en: "“Sneezed” shows the past, and “he” goes with “was drinking”."
    zh: "sneezed 表示過去；he 配 was drinking。"

- id: 24
  type: choice
  sentence: "Mum [was looking] for you ten minutes ago."
  subject: Mum
  person: he
  verb: look
  distractors:
    - was look
    - looks
  reason:
    en: "“Ten minutes ago” is in the past, so say “was looking”."
    zh: "ten minutes ago 表示過去，用 was looking。"

- id: 25
  type: blank
  sentence: "You [were standing] behind me yesterday."
  subject: You
  person: you
  verb: stand
  distractors:
    - was standing
    - were stand
  reason:
    en: "“You” goes with “were”, and “stand” needs ing."
    zh: "you 配 were，stand 後面要加 ing。"

- id: 26
  type: choice
  sentence: "At six yesterday, we [were feeding] the rabbits."
  subject: we
  person: we
  verb: feed
  distractors:
    - are feeding
    - were feed
  reason:
    en: "“At six yesterday” is a past time, so say “were feeding”."
    zh: "昨天六時是過去的時間，用 were feeding。"

- id: 27
  type: blank
  sentence: "A boy [was calling] your name just now."
  subject: A boy
  person: he
  verb: call
  distractors:
    - were calling
    - calling
  reason:
    en: "“A boy” is a “he”, so say “was calling”."
    zh: "A boy 即是 he，所以用 was calling。"

- id: 28
  type: choice
  sentence: "I [was dreaming] when the alarm rang."
  subject: I
  person: I
  verb: dream
  distractors:
    - were dreaming
    - dreaming
  reason:
    en: "“Rang” shows the past, and “I” goes with “was dreaming”."
    zh: "rang 表示過去；I 配 was dreaming。"

- id: 29
  type: blank
  sentence: "The ducks [were crossing], so our bus stopped."
  subject: The ducks
  person: they
  verb: cross
  distractors:
    - was crossing
    - crosses
  reason:
    en: "The ducks are “they”, so say “were crossing”."
    zh: "The ducks 即是 they，用 were crossing。"

- id: 30
  type: choice
  sentence: "Tom [was climbing] when his shoe fell off."
  subject: Tom
  person: he
  verb: climb
  distractors:
    - is climbing
    - was climb
  reason:
    en: "“Fell” shows the past. He was in the middle of it: “was climbing”."
    zh: "鞋子掉下時他正在攀爬，用 was climbing。"
