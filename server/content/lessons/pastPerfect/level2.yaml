- id: 1
  type: choice
  sentence: Ben [had not done] his homework when the lesson began.
  subject: Ben
  person: he
  verb: do
  form: negative
  distractors: [had not did, has not did]
  reason:
    en: 'After “had not”, use “done”: “do, did, done”.'
    zh: had not 後面用 done：do、did、done。

- id: 2
  type: choice
  sentence: '[Had you eaten] breakfast before you left home?'
  subject: you
  person: you
  verb: eat
  form: question
  distractors: [Have you eaten, Have you ate, Had you ate]
  reason:
    en: “Before you left” is in the past, so use “Had”. “Eat” changes to “eaten”.
    zh: 問離家之前的事，用 Had；eat 要變成 eaten。

- id: 3
  type: choice
  sentence: The parrot [had flown] away before I shut the window.
  subject: The parrot
  person: he
  verb: fly
  distractors: [had flied, had flew]
  reason:
    en: '“Fly” is special: “fly, flew, flown”. After “had”, use “flown”.'
    zh: had 後面用 flown：fly、flew、flown。

- id: 4
  type: choice
  sentence: Amy [had never seen] the sea before that trip.
  subject: Amy
  person: he
  verb: see
  adverb: never
  distractors: [had never saw, was never saw]
  reason:
    en: After “had never”, “see” changes to “seen”.
    zh: 在 had never 後面，see 要變成 seen。

- id: 5
  type: choice
  sentence: We got wet because we [hadn't brought] an umbrella.
  subject: we
  person: we
  verb: bring
  form: negative
  distractors: [didn't brought, hadn't bringed]
  reason:
    en: 'Put “hadn''t” before “brought”. “Bring” is special: “bring, brought, brought”.'
    zh: hadn't 後面用 brought，bring 是不規則動詞。

- id: 6
  type: choice
  sentence: Where [had Grandpa put] his glasses before his nap?
  subject: Grandpa
  person: he
  verb: put
  form: question
  distractors: [had Grandpa putted, did Grandpa putted]
  reason:
    en: '“Had” goes before “Grandpa”. The verb “put” stays the same: “put, put, put”.'
    zh: put 的三個形式都一樣：put、put、put。

- id: 7
  type: choice
  sentence: By the time we got outside, the washing [had dried].
  subject: the washing
  person: he
  verb: dry
  distractors: [had dryed, has dryed, has dried]
  reason:
    en: It dried before we got outside, so use “had”. The y changes to i.
    zh: 我們出去前衣服已乾，用 had；dry 的 y 變成 i。

- id: 8
  type: choice
  sentence: '[Had the race begun] when you got there?'
  subject: the race
  person: he
  verb: begin
  form: question
  distractors: [Has the race begun, Has the race began]
  reason:
    en: “When you got there” is in the past, so use “Had”, then “begun”.
    zh: 問你到達之前的事，用 Had，再加 begun。

- id: 9
  type: choice
  sentence: Mum was cross because I [had torn] my new shirt.
  subject: I
  person: I
  verb: tear
  distractors: [had teared, was teared]
  reason:
    en: '“Tear” is special: “tear, tore, torn”. After “had”, use “torn”.'
    zh: had 後面用 torn：tear、tore、torn。

- id: 10
  type: choice
  sentence: The noodles [had not come] yet, so we played cards.
  subject: The noodles
  person: they
  verb: come
  form: negative
  distractors: [had not came, not had came, not had come]
  reason:
    en: 'Put “not” after “had”. “Come” is special: “come, came, come”.'
    zh: not 放在 had 後面；come 保持不變。

- id: 11
  type: choice
  sentence: How many laps [had Mia swum] before the whistle blew?
  subject: Mia
  person: he
  verb: swim
  form: question
  distractors: [Mia had swum, Mia had swimmed]
  reason:
    en: In this question, “had” goes before “Mia”. “Swim” changes to “swum”.
    zh: 這個問句把 had 放在 Mia 前；swim 變成 swum。

- id: 12
  type: choice
  sentence: Tom [had already hidden] before I counted to ten.
  subject: Tom
  person: he
  verb: hide
  adverb: already
  distractors: [has already hidden, has already hided]
  reason:
    en: Tom hid before I counted, so use “had”. “Hide” changes to “hidden”.
    zh: 我數到十之前，Tom 已躲好，用 had 和 hidden。

- id: 13
  type: choice
  sentence: Dad [hadn't slept] all night, so he yawned at work.
  subject: Dad
  person: he
  verb: sleep
  form: negative
  distractors: [hadn't sleeped, wasn't sleeped]
  reason:
    en: '“Sleep” is special: “sleep, slept, slept”. Put “hadn''t” before it.'
    zh: hadn't 後面用 slept，sleep 是不規則動詞。

- id: 14
  type: choice
  sentence: '[Had they ever ridden] on a tram before that day?'
  subject: they
  person: they
  verb: ride
  form: question
  adverb: ever
  distractors: [Did they ever ridden, Were they ever ride]
  reason:
    en: “Before that day” is in the past. Start with “Had”, then use “ridden”.
    zh: 問那天之前的經歷，用 Had，再加 ridden。

- id: 15
  type: choice
  sentence: The floor was sticky because someone [had dropped] the honey.
  subject: someone
  person: he
  verb: drop
  distractors: [had droped, was droped]
  reason:
    en: 'The honey fell first. Double the p in “drop”: “had dropped”.'
    zh: 蜜糖先掉下；drop 要重複 p，再加 ed。

- id: 16
  type: choice
  sentence: I [had not worn] a tie before my cousin's wedding.
  subject: I
  person: I
  verb: wear
  form: negative
  distractors: [did not worn, had not weared]
  reason:
    en: 'Use “had not”. “Wear” is special: “wear, wore, worn”.'
    zh: 先用 had not，再把 wear 變成 worn。

- id: 17
  type: blank
  sentence: The ferry [had left] by the time we reached the pier.
  subject: The ferry
  person: he
  verb: leave
  reason:
    en: 'The ferry left first. “Leave” is special: “leave, left, left”.'
    zh: 渡輪先開走；leave 要變成 left。

- id: 18
  type: blank
  sentence: Mia [had not met] her baby cousin before last Sunday.
  subject: Mia
  person: he
  verb: meet
  form: negative
  reason:
    en: 'Use “had not”. “Meet” is special: “meet, met, met”.'
    zh: 先用 had not，再把 meet 變成 met。

- id: 19
  type: blank
  sentence: '[Had Ben fed] the rabbit before he went out?'
  subject: Ben
  person: he
  verb: feed
  form: question
  reason:
    en: 'Put “Had” before “Ben”. “Feed” is special: “feed, fed, fed”.'
    zh: 把 Had 放在 Ben 前面；feed 要變成 fed。

- id: 20
  type: blank
  sentence: I could not pay because I [had spent] all my money.
  subject: I
  person: I
  verb: spend
  reason:
    en: 'The spending came first. “Spend” is special: “spend, spent, spent”.'
    zh: 錢先花光了；spend 要變成 spent。

- id: 21
  type: blank
  sentence: The plants died because we [hadn't given] them any water.
  subject: we
  person: we
  verb: give
  form: negative
  reason:
    en: 'Use “hadn''t”. “Give” is special: “give, gave, given”.'
    zh: 先用 hadn't，再把 give 變成 given。

- id: 22
  type: blank
  sentence: What [had the puppy done] before you found it?
  subject: the puppy
  person: he
  verb: do
  form: question
  reason:
    en: 'Put “had” before “the puppy”. “Do” is special: “do, did, done”.'
    zh: 把 had 放在 the puppy 前面；do 變成 done。

- id: 23
  type: blank
  sentence: Amy [had copied] the whole poem before the bell rang.
  subject: Amy
  person: he
  verb: copy
  reason:
    en: 'Amy copied it first. The y in “copy” changes to i: “had copied”.'
    zh: Amy 先抄好；copy 的 y 變成 i，再加 ed。

- id: 24
  type: blank
  sentence: Grandma [had not taken] a selfie until I showed her how.
  subject: Grandma
  person: he
  verb: take
  form: negative
  reason:
    en: 'Use “had not”. “Take” is special: “take, took, taken”.'
    zh: 先用 had not，再把 take 變成 taken。

- id: 25
  type: blank
  sentence: '[Had you told] Mum before you invited ten friends?'
  subject: you
  person: you
  verb: tell
  form: question
  reason:
    en: 'Put “Had” before “you”. “Tell” is special: “tell, told, told”.'
    zh: 把 Had 放在 you 前面；tell 要變成 told。

- id: 26
  type: blank
  sentence: After the typhoon, we saw that a tree [had fallen].
  subject: a tree
  person: he
  verb: fall
  reason:
    en: The tree fell before we saw it. “Fall” changes to “fallen”.
    zh: 我們看見之前樹已倒下；fall 要變成 fallen。

- id: 27
  type: blank
  sentence: They [hadn't sold] any cakes before we came.
  subject: They
  person: they
  verb: sell
  form: negative
  reason:
    en: 'Use “hadn''t”. “Sell” is special: “sell, sold, sold”.'
    zh: 先用 hadn't，再把 sell 變成 sold。

- id: 28
  type: blank
  sentence: Why [had Tom drawn] a cat on his test paper?
  subject: Tom
  person: he
  verb: draw
  form: question
  reason:
    en: 'Put “had” before “Tom”. “Draw” is special: “draw, drew, drawn”.'
    zh: 把 had 放在 Tom 前面；draw 要變成 drawn。

- id: 29
  type: blank
  sentence: Dad [had wrapped] my present before I woke up.
  subject: Dad
  person: he
  verb: wrap
  reason:
    en: 'Dad wrapped it first. Double the p in “wrap”: “had wrapped”.'
    zh: 爸爸先包好；wrap 要重複 p，再加 ed。

- id: 30
  type: blank
  sentence: '[Had the water frozen] by the next morning?'
  subject: the water
  person: he
  verb: freeze
  form: question
  reason:
    en: 'Start with “Had”. “Freeze” is special: “freeze, froze, frozen”.'
    zh: 問句用 Had 開頭；freeze 要變成 frozen。
