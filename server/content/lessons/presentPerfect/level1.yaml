- id: 1
  type: blank
  sentence: Ben [has eaten] his apple already.
  subject: Ben
  person: he
  verb: eat
  distractors: [have eaten, has eated]
  reason:
    en: Ben is a “he”, so use “has”. “Eat” changes to “eaten”.
    zh: Ben 即是 he，用 has；eat 要變成 eaten。

- id: 2
  type: choice
  sentence: Look! I [have washed] all the cups.
  subject: I
  person: I
  verb: wash
  distractors: [has washed, has wash]
  reason:
    en: “I” goes with “have”, and “wash” changes to “washed”.
    zh: I 配 have，wash 要變成 washed。

- id: 3
  type: choice
  sentence: Mum [has cooked] noodles for us.
  subject: Mum
  person: he
  verb: cook
  distractors: [have cooked, have cook, has cook]
  reason:
    en: Mum is a “she”, so use “has”, then “cooked”.
    zh: Mum 即是 she，用 has，再加 cooked。

- id: 4
  type: choice
  sentence: Hooray! The rain [has stopped].
  subject: The rain
  person: he
  verb: stop
  distractors: [have stopped, is stop]
  reason:
    en: The rain is an “it”, so use “has”, then “stopped”.
    zh: The rain 即是 it，用 has stopped。

- id: 5
  type: blank
  sentence: We [have cleaned] our classroom.
  subject: We
  person: we
  verb: clean
  distractors: [has cleaned, has clean]
  reason:
    en: “We” goes with “have”, and “clean” changes to “cleaned”.
    zh: We 配 have，clean 要變成 cleaned。

- id: 6
  type: choice
  sentence: Amy [has painted] a purple elephant.
  subject: Amy
  person: he
  verb: paint
  distractors: [has painting, is paint]
  reason:
    en: After “has”, “paint” changes to “painted”.
    zh: 在 has 後面，paint 要變成 painted。

- id: 7
  type: choice
  sentence: The boys [have finished] their homework already.
  subject: The boys
  person: they
  verb: finish
  distractors: [has finished, are finish]
  reason:
    en: There is more than one boy, so use “have finished”.
    zh: 男孩不止一個，用 have finished。

- id: 8
  type: blank
  sentence: Come in! Dad [has opened] the door.
  subject: Dad
  person: he
  verb: open
  distractors: [has open, have open]
  reason:
    en: Dad is a “he”, so use “has”, then “opened”.
    zh: Dad 即是 he，用 has，再加 opened。

- id: 9
  type: choice
  sentence: Oh no! The cat [has jumped] onto the table.
  subject: The cat
  person: he
  verb: jump
  distractors: [have jumped, have jumping]
  reason:
    en: There is one cat, so use “has”, then “jumped”.
    zh: 貓只有一隻，用 has，再加 jumped。

- id: 10
  type: choice
  sentence: Well done! You [have answered] every question.
  subject: You
  person: you
  verb: answer
  distractors: [has answered, has answering, have answering]
  reason:
    en: “You” goes with “have”, and “answer” changes to “answered”.
    zh: You 配 have，再加 answered。

- id: 11
  type: blank
  sentence: Grandpa [has watered] the flowers already.
  subject: Grandpa
  person: he
  verb: water
  distractors: [have watered, is water]
  reason:
    en: Grandpa is a “he”, so use “has”, then “watered”.
    zh: Grandpa 即是 he，用 has watered。

- id: 12
  type: choice
  sentence: I [have brushed] my teeth. Good night!
  subject: I
  person: I
  verb: brush
  distractors: [have brushing, am brush]
  reason:
    en: After “have”, “brush” changes to “brushed”.
    zh: 在 have 後面，brush 要變成 brushed。

- id: 13
  type: choice
  sentence: Our train [has arrived] at last.
  subject: Our train
  person: he
  verb: arrive
  distractors: [have arrived, having arrive]
  reason:
    en: There is one train, so use “has”, then “arrived”.
    zh: 列車只有一班，用 has，再加 arrived。

- id: 14
  type: blank
  sentence: Tom and Mia [have visited] Ocean Park twice.
  subject: Tom and Mia
  person: they
  verb: visit
  distractors: [has visited, have visiting]
  reason:
    en: Tom and Mia are two people, so use “have visited”.
    zh: Tom 和 Mia 是兩個人，用 have visited。

- id: 15
  type: choice
  sentence: She [has packed] her school bag.
  subject: She
  person: he
  verb: pack
  distractors: [has packs, have packs]
  reason:
    en: “She” goes with “has”, and “pack” changes to “packed”.
    zh: She 配 has，pack 要變成 packed。

- id: 16
  type: choice
  sentence: They [have moved] to a new flat.
  subject: They
  person: they
  verb: move
  distractors: [has moved, has moving]
  reason:
    en: “They” goes with “have”, and “move” changes to “moved”.
    zh: They 配 have，move 要變成 moved。

- id: 17
  type: blank
  sentence: I [have watched] this cartoon five times.
  subject: I
  person: I
  verb: watch
  distractors: [have watch, has watch]
  reason:
    en: “I” goes with “have”, and “watch” changes to “watched”.
    zh: I 配 have，watch 要變成 watched。

- id: 18
  type: choice
  sentence: Grandma [has baked] some egg tarts.
  subject: Grandma
  person: he
  verb: bake
  distractors: [has baking, have baking, have baked]
  reason:
    en: Grandma is a “she”, so use “has”, then “baked”.
    zh: Grandma 即是 she，用 has，再加 baked。

- id: 19
  type: blank
  sentence: Quick! The show [has started] already.
  subject: The show
  person: he
  verb: start
  distractors: [have started, has starting]
  reason:
    en: The show is an “it”, so use “has”, then “started”.
    zh: The show 即是 it，用 has started。

- id: 20
  type: choice
  sentence: We [have lived] here for six years.
  subject: We
  person: we
  verb: live
  distractors: [are live, has lived]
  reason:
    en: “We” goes with “have”. “For six years” counts up to now.
    zh: We 配 have lived，表示到現在已住了六年。

- id: 21
  type: choice
  sentence: He [has kicked] the ball over the wall!
  subject: He
  person: he
  verb: kick
  distractors: [has kicking, have kicking]
  reason:
    en: “He” goes with “has”, and “kick” changes to “kicked”.
    zh: He 配 has，kick 要變成 kicked。

- id: 22
  type: blank
  sentence: My ducks [have walked] all over my picture!
  subject: My ducks
  person: they
  verb: walk
  distractors: [has walked, have walking]
  reason:
    en: There is more than one duck, so use “have walked”.
    zh: 鴨子不止一隻，用 have walked。

- id: 23
  type: choice
  sentence: Miss Lee [has marked] our tests.
  subject: Miss Lee
  person: he
  verb: mark
  distractors: [have marked, is mark]
  reason:
    en: Miss Lee is a “she”, so use “has”, then “marked”.
    zh: Miss Lee 即是 she，用 has marked。

- id: 24
  type: blank
  sentence: Thank you! You [have helped] me a lot.
  subject: You
  person: you
  verb: help
  distractors: [has helped, have helping]
  reason:
    en: “You” goes with “have”, and “help” changes to “helped”.
    zh: You 配 have，help 要變成 helped。

- id: 25
  type: choice
  sentence: The leaves [have turned] red.
  subject: The leaves
  person: they
  verb: turn
  distractors: [has turned, has turning]
  reason:
    en: There are many leaves, so use “have”, then “turned”.
    zh: 葉子有很多片，用 have，再加 turned。

- id: 26
  type: blank
  sentence: My sister [has played] the piano since May.
  subject: My sister
  person: he
  verb: play
  distractors: [has play, have played]
  reason:
    en: My sister is a “she”, so use “has”, then “played”.
    zh: My sister 即是 she，用 has played。

- id: 27
  type: choice
  sentence: I [have seen] a pink dolphin!
  subject: I
  person: I
  verb: see
  distractors: [have seed, has seed]
  reason:
    en: '“I” goes with “have”. “See” is special: “see, saw, seen”.'
    zh: I 配 have；see 的變化是 see、saw、seen。

- id: 28
  type: choice
  sentence: The baby [has closed] her eyes.
  subject: The baby
  person: he
  verb: close
  distractors: [has closing, is close]
  reason:
    en: After “has”, “close” changes to “closed”.
    zh: 在 has 後面，close 要變成 closed。

- id: 29
  type: blank
  sentence: The girls [have picked] twenty strawberries.
  subject: The girls
  person: they
  verb: pick
  distractors: [has picked, has picking]
  reason:
    en: There is more than one girl, so use “have picked”.
    zh: 女孩不止一個，用 have picked。

- id: 30
  type: blank
  sentence: Hop [has done] his homework. Time to play!
  subject: Hop
  person: he
  verb: do
  distractors: [has did, have did]
  reason:
    en: 'Hop goes with “has”. “Do” is special: “do, did, done”.'
    zh: Hop 配 has；do 的變化是 do、did、done。
