- id: 1
  type: choice
  sentence: "Sorry I missed your call last night. I [was practising] the piano at the time."
  subject: I
  person: I
  verb: practise
  distractors:
    - am practising
    - was practise
    - were practising
  reason:
    en: "“At the time” points to last night, so say “was practising”."
    zh: "當時是昨晚，正在練琴，用 was practising。"

- id: 2
  type: blank
  sentence: "When the lights went out last night, we [were playing] cards with Grandpa."
  subject: we
  person: we
  verb: play
  contrast: presentContinuous
  reason:
    en: "We were in the middle of a game “last night”: “were playing”."
    zh: "昨晚停電時正在玩紙牌，用 were playing。"

- id: 3
  type: choice
  sentence: "I was eating my toast when my loose tooth suddenly [came] out."
  subject: my loose tooth
  person: he
  verb: come
  tense: pastSimple
  distractors:
    - was coming
    - comes
    - were coming
  reason:
    en: "“Suddenly” shows one quick thing that happened: “came”."
    zh: "suddenly 表示一下子發生的事，用 came。"

- id: 4
  type: blank
  sentence: "Mia [was sleeping] when the phone rang, and the noise woke her up."
  subject: Mia
  person: he
  verb: sleep
  contrast: pastSimple
  reason:
    en: "She was in the middle of her sleep when it “rang”: “was sleeping”."
    zh: "電話響起時她正在睡覺，用 was sleeping。"

- id: 5
  type: choice
  sentence: "While Dad [was paying] for the fish, a cat ran off with our prawns."
  subject: Dad
  person: he
  verb: pay
  distractors:
    - is paying
    - pays
    - were paying
  reason:
    en: "“While” and “ran” show he was in the middle of it: “was paying”."
    zh: "貓跑掉時爸爸正在付錢，用 was paying。"

- id: 6
  type: blank
  sentence: "Miss Lee asked a hard question yesterday, but luckily I [knew] the answer."
  subject: I
  person: I
  verb: know
  tense: pastSimple
  contrast: pastContinuous
  reason:
    en: "Knowing is not an action we can watch, so say “knew”."
    zh: "know 表示狀態，不用進行式，所以用 knew。"

- id: 7
  type: choice
  sentence: "Nobody heard the doorbell yesterday because all the children [were singing] so loudly."
  subject: all the children
  person: they
  verb: sing
  distractors:
    - are singing
    - was singing
    - sings
  reason:
    en: "“Yesterday” is over, and the children go with “were singing”."
    zh: "yesterday 表示過去；children 配 were。"

- id: 8
  type: blank
  sentence: "This time last week, my family and I [were sailing] around the islands."
  subject: my family and I
  person: we
  verb: sail
  contrast: presentSimple
  reason:
    en: "“This time last week” is a past time, so say “were sailing”."
    zh: "上星期這個時候正在航行，用 were sailing。"

- id: 9
  type: choice
  sentence: "Tom bumped into the door because he [wasn't watching] where he was going."
  subject: he
  person: he
  verb: watch
  form: negative
  distractors:
    - isn't watching
    - didn't watching
    - weren't watching
  reason:
    en: "“Bumped” shows the past, and “he” goes with “wasn't watching”."
    zh: "bumped 表示過去；he 配 wasn't。"

- id: 10
  type: choice
  sentence: "Amy was asleep an hour ago, but right now she [is skipping] in the playground."
  subject: she
  person: he
  verb: skip
  tense: presentContinuous
  distractors:
    - was skipping
    - skipped
    - skipping
  reason:
    en: "“Right now” shows it is happening as we speak: “is skipping”."
    zh: "right now 表示正在發生，用 is skipping。"

- id: 11
  type: blank
  sentence: "Where [were you going] when I saw you in that pirate costume yesterday?"
  subject: you
  person: you
  verb: go
  form: question
  contrast: presentContinuous
  reason:
    en: "I saw you “yesterday”, so ask “were you going”."
    zh: "問的是昨天那一刻，用 were you going。"

- id: 12
  type: choice
  sentence: "The kitchen smelt wonderful when I got home because Grandma [was steaming] buns."
  subject: Grandma
  person: he
  verb: steam
  distractors:
    - is steaming
    - steaming
    - was steam
  reason:
    en: "“When I got home” is a past time, so say “was steaming”."
    zh: "我回家時奶奶正在蒸包子，用 was steaming。"

- id: 13
  type: blank
  sentence: "Ben was blowing up a balloon when it [burst] with one loud bang."
  subject: it
  person: he
  verb: burst
  tense: pastSimple
  contrast: pastContinuous
  reason:
    en: "“One loud bang” is over in a moment, so say “burst”."
    zh: "氣球一下子便爆了，所以用過去式 burst。"

- id: 14
  type: choice
  sentence: "What [were the monkeys eating] when you took this funny picture of them?"
  subject: the monkeys
  person: they
  verb: eat
  form: question
  distractors:
    - are the monkeys eating
    - was the monkeys eating
    - did the monkeys eating
  reason:
    en: "“Took” shows the past. Monkeys are “they”, so use “were”."
    zh: "took 表示過去；monkeys 是複數，配 were。"

- id: 15
  type: blank
  sentence: "Mum [was crossing] the road when, halfway over, her shopping bag broke."
  subject: Mum
  person: he
  verb: cross
  contrast: pastSimple
  reason:
    en: "“Halfway over” shows she was in the middle of it: “was crossing”."
    zh: "halfway 表示過到一半，用 was crossing。"

- id: 16
  type: choice
  sentence: "We were tidying the cupboard when we found a doll. It [belonged] to Grandma long ago."
  subject: It
  person: he
  verb: belong
  tense: pastSimple
  distractors:
    - was belonging
    - belongs
    - is belonging
  reason:
    en: "“Long ago” is past, and “belong” is not an action: “belonged”."
    zh: "說的是很久以前；belong 不用進行式。"

- id: 17
  type: blank
  sentence: "Luckily, it [wasn't raining] when we came out of the cinema last night."
  subject: it
  person: he
  verb: rain
  form: negative
  contrast: presentSimple
  reason:
    en: "This is the weather at one moment “last night”: “wasn't raining”."
    zh: "說昨晚那一刻的天氣，用 wasn't raining。"

- id: 18
  type: choice
  sentence: "At midnight last New Year's Eve, thousands of people [were cheering] beside the harbour."
  subject: thousands of people
  person: they
  verb: cheer
  distractors:
    - are cheering
    - was cheering
    - cheers
  reason:
    en: "That midnight is over. Many people go with “were cheering”."
    zh: "說的是過去；people 是複數，配 were。"

- id: 19
  type: blank
  sentence: "The kittens were fighting earlier, but look! They [are sharing] a basket right now."
  subject: They
  person: they
  verb: share
  tense: presentContinuous
  contrast: pastContinuous
  reason:
    en: "“Look” and “right now” show it is happening: “are sharing”."
    zh: "right now 表示正在發生，用 are sharing。"

- id: 20
  type: choice
  sentence: "While Mia was doing her homework, her brother [was banging] on his toy drum."
  subject: her brother
  person: he
  verb: bang
  distractors:
    - is banging
    - bangs
    - were banging
  reason:
    en: "“While” joins two things going on in the past: “was banging”."
    zh: "While 表示兩件事當時同時進行。"

- id: 21
  type: blank
  sentence: "[Was the baby sleeping] when the thunder started last night, or was he awake?"
  subject: the baby
  person: he
  verb: sleep
  form: question
  contrast: presentContinuous
  reason:
    en: "We are asking about a moment “last night”: “Was the baby sleeping”."
    zh: "問的是昨晚那一刻，所以用過去進行式。"

- id: 22
  type: choice
  sentence: "I couldn't wave to you yesterday because I [was holding] two big ice creams."
  subject: I
  person: I
  verb: hold
  distractors:
    - am holding
    - hold
    - was hold
  reason:
    en: "My hands were full at that moment “yesterday”: “was holding”."
    zh: "昨天那一刻正拿着雪糕，用 was holding。"

- id: 23
  type: blank
  sentence: "When I met Tom on the stairs yesterday, he [was carrying] an enormous pumpkin."
  subject: he
  person: he
  verb: carry
  contrast: presentSimple
  reason:
    en: "He was in the middle of it “yesterday”, so say “was carrying”."
    zh: "昨天遇見他時，他正搬着南瓜，用過去進行式。"

- id: 24
  type: choice
  sentence: "Tom was limping last week, but these days he [runs] to school every morning."
  subject: he
  person: he
  verb: run
  tense: presentSimple
  distractors:
    - was running
    - ran
    - run
  reason:
    en: "“These days” and “every morning” show his habit now: “runs”."
    zh: "these days 表示現在的習慣，用 runs。"

- id: 25
  type: blank
  sentence: "The twins got into trouble yesterday because they [were whispering] during the test."
  subject: they
  person: they
  verb: whisper
  contrast: presentSimple
  reason:
    en: "It was going on during the test “yesterday”: “were whispering”."
    zh: "昨天測驗時正在小聲說話，用 were whispering。"

- id: 26
  type: choice
  sentence: "When we reached the Peak yesterday, the sun [was setting] over the sea."
  subject: the sun
  person: he
  verb: set
  distractors:
    - is setting
    - sets
    - was seting
  reason:
    en: "“Yesterday” is over. Use “was”, and double the t: “setting”."
    zh: "說的是昨天；用 was，set 要重複 t。"

- id: 27
  type: blank
  sentence: "While we were walking home, a stranger asked us the way, but we [didn't know] it."
  subject: we
  person: we
  verb: know
  form: negative
  tense: pastSimple
  contrast: pastContinuous
  reason:
    en: "Knowing is not an action we can watch, so say “didn't know”."
    zh: "know 不用進行式，所以用 didn't know。"

- id: 28
  type: choice
  sentence: "[Were you using] the glue when I borrowed it? I am so sorry!"
  subject: you
  person: you
  verb: use
  form: question
  distractors:
    - Are you using
    - Was you using
    - Did you using
  reason:
    en: "“Borrowed” shows the past, and “you” goes with “Were”."
    zh: "borrowed 表示過去；you 配 Were。"

- id: 29
  type: blank
  sentence: "We couldn't play football yesterday because a man [was cutting] the grass at the time."
  subject: a man
  person: he
  verb: cut
  contrast: presentContinuous
  reason:
    en: "“At the time” points to yesterday, so say “was cutting”."
    zh: "昨天那時有人正在剪草，用 was cutting。"

- id: 30
  type: choice
  sentence: "The race began, but Ben and Amy [weren't paying] attention, so they started late."
  subject: Ben and Amy
  person: they
  verb: pay
  form: negative
  distractors:
    - aren't paying
    - wasn't paying
    - didn't paying
  reason:
    en: "“Began” shows the past. Two children go with “weren't paying”."
    zh: "began 表示過去；兩個人配 weren't。"
