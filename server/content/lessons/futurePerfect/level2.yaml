- id: 1
  type: choice
  sentence: I [will not have written] all my cards by Christmas.
  subject: I
  person: I
  verb: write
  form: negative
  distractors: [will not have wrote, will not had wrote]
  reason:
    en: 'After “will not have”, use “written”: “write, wrote, written”.'
    zh: will not have 後面用 written。

- id: 2
  type: choice
  sentence: '[Will you have eaten] by the time we arrive?'
  subject: you
  person: you
  verb: eat
  form: question
  distractors: [Will you eaten, Have you will eaten]
  reason:
    en: Put “Will” before “you”, and “have eaten” after it.
    zh: Will 放在 you 前面，have eaten 放在後面。

- id: 3
  type: choice
  sentence: By next year, Ben [will have grown] taller than Mum.
  subject: Ben
  person: he
  verb: grow
  distractors: [will have growed, will has growed, will has grown]
  reason:
    en: 'Use “will have”. “Grow” is special: “grow, grew, grown”.'
    zh: 先用 will have，再把 grow 變成 grown。

- id: 4
  type: choice
  sentence: The soup [won't have cooled] by six, so be careful.
  subject: The soup
  person: he
  verb: cool
  form: negative
  distractors: [won't has cooled, doesn't have cooled]
  reason:
    en: After “won't”, use “have”, then “cooled”.
    zh: won't 後面用 have，再加 cooled。

- id: 5
  type: choice
  sentence: How many books [will Amy have read] by July?
  subject: Amy
  person: he
  verb: read
  form: question
  distractors: [Amy will have read, Amy will have readed]
  reason:
    en: In this question, “will” goes before “Amy”. “Read” keeps its spelling.
    zh: 這個問句把 will 放在 Amy 前；read 拼法不變。

- id: 6
  type: choice
  sentence: The birds [will have flown] south by November.
  subject: The birds
  person: they
  verb: fly
  distractors: [will have flew, will had flew]
  reason:
    en: 'Use “will have”. “Fly” is special: “fly, flew, flown”.'
    zh: 先用 will have，再把 fly 變成 flown。

- id: 7
  type: choice
  sentence: '[Will Dad have come] home by my bedtime?'
  subject: Dad
  person: he
  verb: come
  form: question
  distractors: [Will Dad has come, Will Dad has came, Will Dad have came]
  reason:
    en: 'After “Will Dad”, use “have”. “Come” is special: “come, came, come”.'
    zh: Will Dad 後面用 have；come 保持不變。

- id: 8
  type: choice
  sentence: We [will not have sold] all the tickets by Friday.
  subject: We
  person: we
  verb: sell
  form: negative
  distractors: [not will have sold, will not have selled]
  reason:
    en: 'Put “not” after “will”. “Sell” is special: “sell, sold, sold”.'
    zh: not 放在 will 後面；sell 要變成 sold。

- id: 9
  type: choice
  sentence: By tonight, Tom [will have tried] every ride in the park.
  subject: Tom
  person: he
  verb: try
  distractors: [will have tryed, will has tryed]
  reason:
    en: 'Use “will have”. The y in “try” changes to i: “tried”.'
    zh: 用 will have；try 的 y 變成 i，再加 ed。

- id: 10
  type: choice
  sentence: Grandpa [won't have woken] up from his nap by two.
  subject: Grandpa
  person: he
  verb: wake
  form: negative
  distractors: [won't woken, won't having woken]
  reason:
    en: Put “have” between “won't” and “woken”.
    zh: won't 和 woken 中間要加 have。

- id: 11
  type: choice
  sentence: '[Will the show have begun] by seven o''clock?'
  subject: the show
  person: he
  verb: begin
  form: question
  distractors: [Does the show have begun, Will the show have beginned]
  reason:
    en: 'Start with “Will”. “Begin” is special: “begin, began, begun”.'
    zh: 問句用 Will 開頭；begin 要變成 begun。

- id: 12
  type: choice
  sentence: Mum [will have chopped] all the vegetables by five.
  subject: Mum
  person: he
  verb: chop
  distractors: [will have choped, will having choped]
  reason:
    en: 'Use “will have”. Double the p in “chop”: “chopped”.'
    zh: 用 will have；chop 要重複 p，再加 ed。

- id: 13
  type: choice
  sentence: What [will they have built] here by next year?
  subject: they
  person: they
  verb: build
  form: question
  distractors: [will they have builded, have they will builded]
  reason:
    en: 'Put “will” before “they”. “Build” is special: “build, built, built”.'
    zh: 把 will 放在 they 前面；build 變成 built。

- id: 14
  type: choice
  sentence: Mia [will not have had] breakfast by six tomorrow.
  subject: Mia
  person: he
  verb: have
  form: negative
  distractors: [will not has had, has not had]
  reason:
    en: After “will not”, use “have”. Then the main verb “have” changes to “had”.
    zh: will not 後面用 have，再加 had。

- id: 15
  type: choice
  sentence: By Monday, everyone [will have forgotten] about my funny haircut.
  subject: everyone
  person: he
  verb: forget
  distractors: [will has forgotten, will has forgetted]
  reason:
    en: After “will”, use “have”. “Forget” changes to “forgotten”.
    zh: will 後面用 have；forget 變成 forgotten。

- id: 16
  type: choice
  sentence: '[Will we have left] the beach before it gets dark?'
  subject: we
  person: we
  verb: leave
  form: question
  distractors: [Will we have leaved, Are we have leaved]
  reason:
    en: 'Start with “Will”. “Leave” is special: “leave, left, left”.'
    zh: 問句用 Will 開頭；leave 要變成 left。

- id: 17
  type: blank
  sentence: By noon, Amy [will have swum] twenty laps.
  subject: Amy
  person: he
  verb: swim
  reason:
    en: 'Use “will have”. “Swim” is special: “swim, swam, swum”.'
    zh: 先用 will have，再把 swim 變成 swum。

- id: 18
  type: blank
  sentence: Ben [will not have tidied] his room by dinner time.
  subject: Ben
  person: he
  verb: tidy
  form: negative
  reason:
    en: 'Use “will not have”. The y in “tidy” changes to i: “tidied”.'
    zh: 用 will not have；tidy 要變成 tidied。

- id: 19
  type: blank
  sentence: '[Will you have made] your lantern by the festival?'
  subject: you
  person: you
  verb: make
  form: question
  reason:
    en: Put “Will” before “you”, then “have”. “Make” changes to “made”.
    zh: Will 放在 you 前面，再加 have made。

- id: 20
  type: blank
  sentence: The baby [will have fallen] asleep before the song ends.
  subject: The baby
  person: he
  verb: fall
  reason:
    en: 'Use “will have”. “Fall” is special: “fall, fell, fallen”.'
    zh: 先用 will have，再把 fall 變成 fallen。

- id: 21
  type: blank
  sentence: My parcel [won't have arrived] by my birthday.
  subject: My parcel
  person: he
  verb: arrive
  form: negative
  reason:
    en: Use “won't have”. “Arrive” ends in e, so just add d.
    zh: 用 won't have；arrive 以 e 結尾，只加 d。

- id: 22
  type: blank
  sentence: How far [will we have run] by the end?
  subject: we
  person: we
  verb: run
  form: question
  reason:
    en: 'Put “will” before “we”, then “have”. “Run” is special: “run, ran, run”.'
    zh: will 放在 we 前面，再加 have run。

- id: 23
  type: blank
  sentence: By Sunday, Grandma [will have given] out thirty red packets.
  subject: Grandma
  person: he
  verb: give
  reason:
    en: 'Use “will have”. “Give” is special: “give, gave, given”.'
    zh: 先用 will have，再把 give 變成 given。

- id: 24
  type: blank
  sentence: I [will not have spent] all my pocket money by Friday.
  subject: I
  person: I
  verb: spend
  form: negative
  reason:
    en: 'Use “will not have”. “Spend” is special: “spend, spent, spent”.'
    zh: 用 will not have；spend 要變成 spent。

- id: 25
  type: blank
  sentence: '[Will Miss Lee have chosen] the team by tomorrow?'
  subject: Miss Lee
  person: he
  verb: choose
  form: question
  reason:
    en: 'Start with “Will”. “Choose” is special: “choose, chose, chosen”.'
    zh: 問句用 Will 開頭；choose 要變成 chosen。

- id: 26
  type: blank
  sentence: The thirsty boys [will have drunk] all the juice by then.
  subject: The thirsty boys
  person: they
  verb: drink
  reason:
    en: 'Use “will have”. “Drink” is special: “drink, drank, drunk”.'
    zh: 先用 will have，再把 drink 變成 drunk。

- id: 27
  type: blank
  sentence: They [won't have seen] the pandas by lunchtime.
  subject: They
  person: they
  verb: see
  form: negative
  reason:
    en: 'Use “won''t have”. “See” is special: “see, saw, seen”.'
    zh: 先用 won't have，再把 see 變成 seen。

- id: 28
  type: blank
  sentence: How many photos [will Dad have taken] by tonight?
  subject: Dad
  person: he
  verb: take
  form: question
  reason:
    en: Put “will” before “Dad”, then “have”. “Take” changes to “taken”.
    zh: will 放在 Dad 前面，再加 have taken。

- id: 29
  type: blank
  sentence: By next week, we [will have planned] the whole party.
  subject: we
  person: we
  verb: plan
  reason:
    en: 'Use “will have”. Double the n in “plan”: “planned”.'
    zh: 用 will have；plan 要重複 n，再加 ed。

- id: 30
  type: blank
  sentence: '[Will the typhoon have gone] by Monday morning?'
  subject: the typhoon
  person: he
  verb: go
  form: question
  reason:
    en: Start with “Will”, then add “have”. “Go” changes to “gone”.
    zh: 問句用 Will 開頭，再加 have gone。
