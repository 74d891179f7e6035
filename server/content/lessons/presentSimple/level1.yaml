- id: 1
  type: choice
  sentence: "Tom [walks] to school every day."
  subject: Tom
  person: he
  verb: walk
  distractors:
    - walk
    - walking
  reason:
    en: "Tom is a “he”, so add s: “walks”."
    zh: "Tom 即是 he，所以 walk 要加 s。"

- id: 2
  type: choice
  sentence: "I [like] egg tarts."
  subject: I
  person: I
  verb: like
  distractors:
    - likes
    - am like
  reason:
    en: "With “I”, the verb stays the same: “like”."
    zh: "主語是 I，like 不用加 s。"

- id: 3
  type: blank
  sentence: "Mum [cooks] dinner every evening."
  subject: Mum
  person: he
  verb: cook
  distractors:
    - cook
    - cooking
  reason:
    en: "Mum is a “she”, so add s: “cooks”."
    zh: "Mum 即是 she，所以 cook 要加 s。"

- id: 4
  type: choice
  sentence: "Rabbits [eat] grass."
  subject: Rabbits
  person: they
  verb: eat
  distractors:
    - eats
    - eating
  reason:
    en: "Rabbits are “they”, so “eat” needs no s."
    zh: "Rabbits 即是 they，eat 不用加 s。"

- id: 5
  type: blank
  sentence: "We [sing] songs on Fridays."
  subject: We
  person: we
  verb: sing
  distractors:
    - sings
    - are sing
  reason:
    en: "With “we”, the verb stays the same: “sing”."
    zh: "主語是 we，sing 不用加 s。"

- id: 6
  type: choice
  sentence: "My cat [sleeps] on my bed."
  subject: My cat
  person: he
  verb: sleep
  distractors:
    - sleep
    - is sleep
  reason:
    en: "“My cat” is one animal, so add s: “sleeps”."
    zh: "My cat 是一隻貓，所以 sleep 要加 s。"

- id: 7
  type: choice
  sentence: "You [run] very fast!"
  subject: You
  person: you
  verb: run
  distractors:
    - runs
    - running
  reason:
    en: "With “you”, the verb stays the same: “run”."
    zh: "主語是 you，run 不用加 s。"

- id: 8
  type: blank
  sentence: "Grandpa [reads] the newspaper every morning."
  subject: Grandpa
  person: he
  verb: read
  distractors:
    - are reading
    - reading
  reason:
    en: "Grandpa is a “he”, so add s: “reads”."
    zh: "Grandpa 即是 he，所以 read 要加 s。"

- id: 9
  type: choice
  sentence: "She [wants] a pink balloon."
  subject: She
  person: he
  verb: want
  distractors:
    - want
    - is want
  reason:
    en: "With “she”, add s: “wants”."
    zh: "主語是 she，所以 want 要加 s。"

- id: 10
  type: blank
  sentence: "Frogs [jump] very high."
  subject: Frogs
  person: they
  verb: jump
  distractors:
    - jumps
    - jumping
  reason:
    en: "Frogs are “they”, so “jump” needs no s."
    zh: "Frogs 即是 they，jump 不用加 s。"

- id: 11
  type: choice
  sentence: "My cousins [live] near the sea."
  subject: My cousins
  person: they
  verb: live
  distractors:
    - lives
    - living
  reason:
    en: "“My cousins” are “they”, so “live” needs no s."
    zh: "My cousins 即是 they，live 不用加 s。"

- id: 12
  type: choice
  sentence: "The school bus [comes] at seven."
  subject: The school bus
  person: he
  verb: come
  distractors:
    - come
    - coming
  reason:
    en: "The school bus is an “it”, so add s: “comes”."
    zh: "校巴即是 it，所以 come 要加 s。"

- id: 13
  type: blank
  sentence: "I [feed] my goldfish every day."
  subject: I
  person: I
  verb: feed
  distractors:
    - feeds
    - am feed
  reason:
    en: "With “I”, the verb stays the same: “feed”."
    zh: "主語是 I，feed 不用加 s。"

- id: 14
  type: choice
  sentence: "I [am] seven years old."
  subject: I
  person: I
  verb: be
  distractors:
    - is
    - are
  reason:
    en: "“I” goes with “am”."
    zh: "主語是 I，所以用 am。"

- id: 15
  type: blank
  sentence: "Amy [loves] mango pudding."
  subject: Amy
  person: he
  verb: love
  distractors:
    - love
    - is love
  reason:
    en: "Amy is a “she”, so add s: “loves”."
    zh: "Amy 即是 she，所以 love 要加 s。"

- id: 16
  type: choice
  sentence: "On Sundays, we [visit] Grandma."
  subject: we
  person: we
  verb: visit
  distractors:
    - visits
    - visiting
  reason:
    en: "With “we”, the verb stays the same: “visit”."
    zh: "主語是 we，visit 不用加 s。"

- id: 17
  type: choice
  sentence: "Dad [works] in a hospital."
  subject: Dad
  person: he
  verb: work
  distractors:
    - work
    - working
  reason:
    en: "Dad is a “he”, so add s: “works”."
    zh: "Dad 即是 he，所以 work 要加 s。"

- id: 18
  type: blank
  sentence: "Bees [make] honey."
  subject: Bees
  person: they
  verb: make
  distractors:
    - makes
    - making
  reason:
    en: "Bees are “they”, so “make” needs no s."
    zh: "Bees 即是 they，make 不用加 s。"

- id: 19
  type: choice
  sentence: "Ben and Mia [play] chess after school."
  subject: Ben and Mia
  person: they
  verb: play
  distractors:
    - plays
    - is play
  reason:
    en: "Ben and Mia are “they”, so “play” needs no s."
    zh: "Ben 和 Mia 即是 they，play 不用加 s。"

- id: 20
  type: blank
  sentence: "He [drinks] soya milk for breakfast."
  subject: He
  person: he
  verb: drink
  distractors:
    - drink
    - drinking
  reason:
    en: "With “he”, add s: “drinks”."
    zh: "主語是 he，所以 drink 要加 s。"

- id: 21
  type: choice
  sentence: "An elephant [has] a long nose."
  subject: An elephant
  person: he
  verb: have
  distractors:
    - have
    - having
  reason:
    en: "An elephant is an “it”, so “have” becomes “has”."
    zh: "一頭大象即是 it，所以 have 要變成 has。"

- id: 22
  type: choice
  sentence: "These bananas [are] very sweet."
  subject: These bananas
  person: they
  verb: be
  distractors:
    - is
    - am
  reason:
    en: "“These bananas” are “they”, so use “are”."
    zh: "These bananas 即是 they，所以用 are。"

- id: 23
  type: blank
  sentence: "They [swim] every Saturday."
  subject: They
  person: they
  verb: swim
  distractors:
    - swims
    - are swim
  reason:
    en: "With “they”, the verb stays the same: “swim”."
    zh: "主語是 they，swim 不用加 s。"

- id: 24
  type: choice
  sentence: "Miss Lee [tells] us funny stories."
  subject: Miss Lee
  person: he
  verb: tell
  distractors:
    - tell
    - telling
  reason:
    en: "Miss Lee is a “she”, so add s: “tells”."
    zh: "Miss Lee 即是 she，所以 tell 要加 s。"

- id: 25
  type: blank
  sentence: "It often [rains] in June."
  subject: It
  person: he
  verb: rain
  distractors:
    - rain
    - raining
  reason:
    en: "With “it”, add s: “rains”."
    zh: "主語是 it，所以 rain 要加 s。"

- id: 26
  type: choice
  sentence: "I always [wash] my hands before lunch."
  subject: I
  person: I
  verb: wash
  distractors:
    - washes
    - washing
  reason:
    en: "With “I”, the verb stays the same: “wash”."
    zh: "主語是 I，wash 保持原形。"

- id: 27
  type: blank
  sentence: "You [draw] lovely pictures."
  subject: You
  person: you
  verb: draw
  distractors:
    - draws
    - are draw
  reason:
    en: "With “you”, the verb stays the same: “draw”."
    zh: "主語是 you，draw 不用加 s。"

- id: 28
  type: choice
  sentence: "Our dog [barks] at the postman."
  subject: Our dog
  person: he
  verb: bark
  distractors:
    - bark
    - is bark
  reason:
    en: "“Our dog” is one animal, so add s: “barks”."
    zh: "Our dog 是一隻狗，所以 bark 要加 s。"

- id: 29
  type: blank
  sentence: "My sister [wears] glasses."
  subject: My sister
  person: he
  verb: wear
  distractors:
    - wear
    - wearing
  reason:
    en: "“My sister” is a “she”, so add s: “wears”."
    zh: "My sister 即是 she，所以 wear 要加 s。"

- id: 30
  type: choice
  sentence: "Plants [need] water and light."
  subject: Plants
  person: they
  verb: need
  distractors:
    - needs
    - are need
  reason:
    en: "Plants are “they”, so “need” has no s."
    zh: "Plants 即是 they，need 不用加 s。"
