- id: 1
  type: choice
  sentence: Ben [has been playing] chess since lunch.
  subject: Ben
  person: he
  verb: play
  distractors: [have been playing, have been play]
  reason:
    en: Ben is one boy, so use “has been”, then “playing”.
    zh: Ben 是一個人，用 has been playing。

- id: 2
  type: choice
  sentence: I [have been waiting] for the minibus for ten minutes.
  subject: I
  person: I
  verb: wait
  distractors: [has been waiting, has being waiting]
  reason:
    en: “I” goes with “have been”, then “waiting”.
    zh: I 配 have been，再加 waiting。

- id: 3
  type: choice
  sentence: The dog [has been barking] at the moon all night.
  subject: The dog
  person: he
  verb: bark
  distractors: [has been bark, have been bark]
  reason:
    en: One dog, so use “has been”. “Bark” changes to “barking”.
    zh: 狗只有一隻，用 has been，再加 barking。

- id: 4
  type: choice
  sentence: We [have been walking] up this hill for an hour.
  subject: We
  person: we
  verb: walk
  distractors: [has been walking, has being walking, have being walking]
  reason:
    en: “We” goes with “have been”, and “walk” changes to “walking”.
    zh: We 配 have been，walk 要變成 walking。

- id: 5
  type: choice
  sentence: Mum [has been talking] on the phone since breakfast.
  subject: Mum
  person: he
  verb: talk
  distractors: [has talking, have talking]
  reason:
    en: Mum goes with “has”. Put “been” between “has” and “talking”.
    zh: Mum 配 has；talking 前面還要有 been。

- id: 6
  type: choice
  sentence: The birds [have been singing] since five o'clock.
  subject: The birds
  person: they
  verb: sing
  distractors: [has been singing, has singing]
  reason:
    en: There are many birds, so use “have been singing”.
    zh: 小鳥不止一隻，用 have been singing。

- id: 7
  type: choice
  sentence: It [has been snowing] in Japan all week.
  subject: It
  person: he
  verb: snow
  distractors: [have been snowing, have being snowing]
  reason:
    en: “It” goes with “has been”, then “snowing”.
    zh: It 配 has been，再加 snowing。

- id: 8
  type: choice
  sentence: You [have been watching] cartoons for two hours!
  subject: You
  person: you
  verb: watch
  distractors: [have been watch, have being watching]
  reason:
    en: “You” goes with “have been”, and “watch” changes to “watching”.
    zh: You 配 have been，再加 watching。

- id: 9
  type: choice
  sentence: Amy [has been drawing] horses all afternoon.
  subject: Amy
  person: he
  verb: draw
  distractors: [have been drawing, has been draws, have been draws]
  reason:
    en: Amy is one girl, so use “has been”, then “drawing”.
    zh: Amy 是一個人，用 has been drawing。

- id: 10
  type: choice
  sentence: They [have been building] a sandcastle since noon.
  subject: They
  person: they
  verb: build
  distractors: [have being building, having been building]
  reason:
    en: Put “been” between “have” and “building”.
    zh: have 和 building 中間要加 been。

- id: 11
  type: choice
  sentence: Grandpa [has been fishing] since sunrise, with no luck.
  subject: Grandpa
  person: he
  verb: fish
  distractors: [is been fishing, is been fish]
  reason:
    en: Grandpa is one person, so use “has been fishing”.
    zh: Grandpa 配 has been，再加 fishing。

- id: 12
  type: choice
  sentence: My tummy [has been hurting] since this morning.
  subject: My tummy
  person: he
  verb: hurt
  distractors: [has been hurts, have been hurting]
  reason:
    en: My tummy is “it”, so use “has been”, then “hurting”.
    zh: My tummy 即是 it，用 has been hurting。

- id: 13
  type: choice
  sentence: Tom and I [have been looking] for the hamster all day.
  subject: Tom and I
  person: we
  verb: look
  distractors: [has been looking, am been looking]
  reason:
    en: Tom and I are two people, so use “have been looking”.
    zh: Tom 和我是兩個人，用 have been looking。

- id: 14
  type: choice
  sentence: She [has been learning] ballet since she was four.
  subject: She
  person: he
  verb: learn
  distractors: [has learning, is been learn]
  reason:
    en: “She” goes with “has been”, and “learn” changes to “learning”.
    zh: She 配 has been，learn 要變成 learning。

- id: 15
  type: choice
  sentence: The frogs [have been jumping] in the pond all morning.
  subject: The frogs
  person: they
  verb: jump
  distractors: [has being jumping, have being jumping]
  reason:
    en: There are many frogs, so use “have been jumping”.
    zh: 青蛙不止一隻，用 have been jumping。

- id: 16
  type: choice
  sentence: Dad [has been fixing] my bike for an hour.
  subject: Dad
  person: he
  verb: fix
  distractors: [has been fix, has being fixing]
  reason:
    en: Use “has been”, and change “fix” to “fixing”.
    zh: 先用 has been，再把 fix 變成 fixing。

- id: 17
  type: choice
  sentence: I [have been thinking] about pizza all day.
  subject: I
  person: I
  verb: think
  distractors: [has been thinking, has being thinking, have being thinking]
  reason:
    en: “I” goes with “have”. Put “been” before “thinking”.
    zh: I 配 have；thinking 前面還要有 been。

- id: 18
  type: choice
  sentence: Miss Lee [has been teaching] here for nine years.
  subject: Miss Lee
  person: he
  verb: teach
  distractors: [have been teaching, is been teaching]
  reason:
    en: Miss Lee is one person, so use “has been teaching”.
    zh: Miss Lee 配 has been teaching。

- id: 19
  type: blank
  sentence: The baby [has been crying] for twenty minutes.
  subject: The baby
  person: he
  verb: cry
  distractors: [have been crying, have been cry]
  reason:
    en: There is one baby, so use “has been”, then “crying”.
    zh: 寶寶只有一個，用 has been crying。

- id: 20
  type: blank
  sentence: We [have been cleaning] the flat since nine o'clock.
  subject: We
  person: we
  verb: clean
  distractors: [has been cleaning, are been cleaning]
  reason:
    en: “We” goes with “have been”, then “cleaning”.
    zh: We 配 have been，再加 cleaning。

- id: 21
  type: blank
  sentence: The panda [has been eating] bamboo all day.
  subject: The panda
  person: he
  verb: eat
  distractors: [has been eat, have been eating]
  reason:
    en: One panda, so use “has been”. “Eat” changes to “eating”.
    zh: 熊貓只有一隻，用 has been，再加 eating。

- id: 22
  type: blank
  sentence: I [have been reading] this comic since I got home.
  subject: I
  person: I
  verb: read
  distractors: [have reading, has reading]
  reason:
    en: “I” goes with “have”. Put “been” before “reading”.
    zh: I 配 have；reading 前面還要有 been。

- id: 23
  type: blank
  sentence: Grandma [has been cooking] soup for three hours.
  subject: Grandma
  person: he
  verb: cook
  distractors: [have been cooking, is been cooking]
  reason:
    en: Grandma is one person, so use “has been cooking”.
    zh: Grandma 配 has been，再加 cooking。

- id: 24
  type: blank
  sentence: The twins [have been laughing] at my joke for ages.
  subject: The twins
  person: they
  verb: laugh
  distractors: [has been laughing, has been laugh]
  reason:
    en: Twins are two people, so use “have been laughing”.
    zh: 雙胞胎是兩個人，用 have been laughing。

- id: 25
  type: blank
  sentence: He [has been flying] his kite since two o'clock.
  subject: He
  person: he
  verb: fly
  distractors: [have been flying, has being flying]
  reason:
    en: Put “been” between “has” and “flying”.
    zh: has 和 flying 中間要加 been。

- id: 26
  type: blank
  sentence: You [have been working] hard all term.
  subject: You
  person: you
  verb: work
  distractors: [has been working, have being working]
  reason:
    en: “You” goes with “have been”, and “work” changes to “working”.
    zh: You 配 have been，再加 working。

- id: 27
  type: blank
  sentence: The wind [has been blowing] since last night.
  subject: The wind
  person: he
  verb: blow
  distractors: [have been blowing, has been blow]
  reason:
    en: The wind is “it”, so use “has been blowing”.
    zh: The wind 即是 it，用 has been blowing。

- id: 28
  type: blank
  sentence: They [have been selling] flags since eight o'clock.
  subject: They
  person: they
  verb: sell
  distractors: [are been selling, having been selling]
  reason:
    en: “They” goes with “have been”, then “selling”.
    zh: They 配 have been，再加 selling。

- id: 29
  type: blank
  sentence: Mia [has been helping] in the library since September.
  subject: Mia
  person: he
  verb: help
  distractors: [have been helping, have helping]
  reason:
    en: Mia is one girl, so use “has been helping”.
    zh: Mia 是一個人，用 has been helping。

- id: 30
  type: blank
  sentence: My legs are tired. I [have been standing] for ages.
  subject: I
  person: I
  verb: stand
  distractors: [has been standing, have been stand]
  reason:
    en: “I” goes with “have been”, and “stand” changes to “standing”.
    zh: I 配 have been，stand 要變成 standing。
