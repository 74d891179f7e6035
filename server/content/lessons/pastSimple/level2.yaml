- id: 1
  type: choice
  sentence: "Tom [ate] six dumplings last night."
  subject: Tom
  person: he
  verb: eat
  distractors:
    - eated
    - eats
    - eaten
  reason:
    en: "“Last night” is over. “Eat” is special: it becomes “ate”."
    zh: "last night 表示過去；eat 要變成 ate。"

- id: 2
  type: blank
  sentence: "Mum [bought] a huge watermelon yesterday."
  subject: Mum
  person: he
  verb: buy
  reason:
    en: "“Yesterday” is over. “Buy” is special: it becomes “bought”."
    zh: "yesterday 表示過去；buy 要變成 bought。"

- id: 3
  type: choice
  sentence: "We [didn't go] to school during last week's typhoon."
  subject: We
  person: we
  verb: go
  form: negative
  distractors:
    - didn't went
    - don't go
    - not went
  reason:
    en: "“Didn't” already shows the past, so “go” stays the same."
    zh: "didn't 已表示過去，後面的 go 不用變。"

- id: 4
  type: blank
  sentence: "[Did you sleep] well last night?"
  subject: you
  person: you
  verb: sleep
  form: question
  reason:
    en: "Ask about “last night” with “Did”, and keep “sleep” the same."
    zh: "問昨晚的事用 Did，sleep 保持原形。"

- id: 5
  type: choice
  sentence: "Amy [studied] hard for yesterday's test."
  subject: Amy
  person: he
  verb: study
  distractors:
    - studyed
    - studies
    - was study
  reason:
    en: "The test was “yesterday”. Change the y in “study” to ied."
    zh: "測驗在昨天；study 要把 y 改成 ied。"

- id: 6
  type: blank
  sentence: "The rain [stopped] an hour ago."
  subject: The rain
  person: he
  verb: stop
  reason:
    en: "“Ago” shows the past. Double the p in “stop”: “stopped”."
    zh: "ago 表示過去；stop 要重複 p 再加 ed。"

- id: 7
  type: choice
  sentence: "Where [did Ben find] that shell yesterday?"
  subject: Ben
  person: he
  verb: find
  form: question
  distractors:
    - did Ben found
    - does Ben find
    - Ben found
  reason:
    en: "“Did” already shows the past, so “find” stays the same."
    zh: "did 已表示過去，後面的 find 不用變。"

- id: 8
  type: blank
  sentence: "I [didn't hear] my alarm clock yesterday."
  subject: I
  person: I
  verb: hear
  form: negative
  reason:
    en: "For “yesterday”, use “didn't”, and keep “hear” the same."
    zh: "昨天的事用 didn't，hear 保持原形。"

- id: 9
  type: choice
  sentence: "My front tooth [fell] out two days ago."
  subject: My front tooth
  person: he
  verb: fall
  distractors:
    - falled
    - falls
    - fallen
  reason:
    en: "“Ago” shows the past. “Fall” is special: it becomes “fell”."
    zh: "ago 表示過去；fall 要變成 fell。"

- id: 10
  type: blank
  sentence: "Mia [wrote] a funny poem last week."
  subject: Mia
  person: he
  verb: write
  reason:
    en: "“Last week” is over. “Write” is special: it becomes “wrote”."
    zh: "last week 表示過去；write 要變成 wrote。"

- id: 11
  type: choice
  sentence: "[Were you] at home last Sunday?"
  subject: you
  person: you
  verb: be
  form: question
  distractors:
    - Was you
    - Did you
    - Are you
  reason:
    en: "“Last Sunday” is over, and “you” goes with “were”."
    zh: "last Sunday 表示過去；you 配 were。"

- id: 12
  type: blank
  sentence: "The baby [cried] for an hour last night."
  subject: The baby
  person: he
  verb: cry
  reason:
    en: "“Last night” is over. Change the y in “cry” to ied."
    zh: "last night 表示過去；cry 把 y 改成 ied。"

- id: 13
  type: choice
  sentence: "Oops! I [dropped] an egg a moment ago."
  subject: I
  person: I
  verb: drop
  distractors:
    - droped
    - drop
    - was drop
  reason:
    en: "“Ago” shows the past. Double the p in “drop”: “dropped”."
    zh: "ago 表示過去；drop 要重複 p 再加 ed。"

- id: 14
  type: blank
  sentence: "What [did Grandpa catch] at the pier yesterday?"
  subject: Grandpa
  person: he
  verb: catch
  form: question
  reason:
    en: "Ask about “yesterday” with “did”, and keep “catch” the same."
    zh: "問昨天的事用 did，catch 保持原形。"

- id: 15
  type: choice
  sentence: "Dad [didn't take] any photos last weekend."
  subject: Dad
  person: he
  verb: take
  form: negative
  distractors:
    - didn't took
    - doesn't take
    - wasn't take
  reason:
    en: "For “last weekend”, use “didn't”, and keep “take” the same."
    zh: "上週末的事用 didn't，take 保持原形。"

- id: 16
  type: blank
  sentence: "We [made] our own lanterns last September."
  subject: We
  person: we
  verb: make
  reason:
    en: "“Last September” is over. “Make” is special: it becomes “made”."
    zh: "說的是過去；make 要變成 made。"

- id: 17
  type: choice
  sentence: "[Did your cousin win] the race yesterday?"
  subject: your cousin
  person: he
  verb: win
  form: question
  distractors:
    - Did your cousin won
    - Does your cousin won
    - Was your cousin win
  reason:
    en: "“Did” already shows the past, so “win” stays the same."
    zh: "Did 已表示過去，後面的 win 不用變。"

- id: 18
  type: blank
  sentence: "Ben [didn't do] his homework last night."
  subject: Ben
  person: he
  verb: do
  form: negative
  reason:
    en: "For “last night”, use “didn't”, and keep “do” the same."
    zh: "昨晚的事用 didn't，do 保持原形。"

- id: 19
  type: choice
  sentence: "Grandma [put] her glasses in the fridge yesterday!"
  subject: Grandma
  person: he
  verb: put
  distractors:
    - putted
    - puts
    - was put
  reason:
    en: "“Yesterday” is over, but “put” is special: it stays “put”."
    zh: "yesterday 表示過去；put 的過去式不變。"

- id: 20
  type: blank
  sentence: "The children [swam] in the sea last July."
  subject: The children
  person: they
  verb: swim
  reason:
    en: "“Last July” is over. “Swim” is special: it becomes “swam”."
    zh: "last July 表示過去；swim 要變成 swam。"

- id: 21
  type: choice
  sentence: "The soup [wasn't] hot enough last night."
  subject: The soup
  person: he
  verb: be
  form: negative
  distractors:
    - weren't
    - didn't
    - doesn't
  reason:
    en: "“Last night” is over. The soup is an “it”, so say “wasn't”."
    zh: "說的是昨晚；湯即是 it，用 wasn't。"

- id: 22
  type: blank
  sentence: "When [did they arrive] in Hong Kong?"
  subject: they
  person: they
  verb: arrive
  form: question
  reason:
    en: "Ask about the past with “did”, and keep “arrive” the same."
    zh: "問過去的事用 did，arrive 保持原形。"

- id: 23
  type: choice
  sentence: "Miss Lee [taught] us a new game last Monday."
  subject: Miss Lee
  person: he
  verb: teach
  distractors:
    - teached
    - teaches
    - is teaching
  reason:
    en: "“Last Monday” is over. “Teach” is special: it becomes “taught”."
    zh: "說的是過去；teach 要變成 taught。"

- id: 24
  type: blank
  sentence: "My brother [broke] Mum's favourite cup yesterday."
  subject: My brother
  person: he
  verb: break
  reason:
    en: "“Yesterday” is over. “Break” is special: it becomes “broke”."
    zh: "yesterday 表示過去；break 要變成 broke。"

- id: 25
  type: choice
  sentence: "We [enjoyed] the school picnic last week."
  subject: We
  person: we
  verb: enjoy
  distractors:
    - enjoied
    - enjoy
    - were enjoy
  reason:
    en: "“Last week” is over. “Enjoy” ends in oy, so just add ed."
    zh: "說的是過去；enjoy 以 oy 結尾，直接加 ed。"

- id: 26
  type: blank
  sentence: "The cat [didn't come] home until midnight."
  subject: The cat
  person: he
  verb: come
  form: negative
  reason:
    en: "“Didn't” already shows the past, so “come” stays the same."
    zh: "didn't 已表示過去，後面的 come 不用變。"

- id: 27
  type: choice
  sentence: "Why [did Amy leave] early yesterday?"
  subject: Amy
  person: he
  verb: leave
  form: question
  distractors:
    - did Amy left
    - Amy leaved
    - does Amy leaves
  reason:
    en: "“Did” already shows the past, so “leave” stays the same."
    zh: "did 已表示過去，後面的 leave 不用變。"

- id: 28
  type: blank
  sentence: "I [lost] my Octopus card three days ago."
  subject: I
  person: I
  verb: lose
  reason:
    en: "“Ago” shows the past. “Lose” is special: it becomes “lost”."
    zh: "ago 表示過去；lose 要變成 lost。"

- id: 29
  type: choice
  sentence: "They [flew] to Japan last Christmas."
  subject: They
  person: they
  verb: fly
  distractors:
    - flyed
    - fly
    - flown
  reason:
    en: "“Last Christmas” is over. “Fly” is special: it becomes “flew”."
    zh: "說的是過去；fly 要變成 flew。"

- id: 30
  type: choice
  sentence: "You [didn't tell] me about the party yesterday!"
  subject: You
  person: you
  verb: tell
  form: negative
  distractors:
    - didn't told
    - don't told
    - not tell
  reason:
    en: "“Didn't” already shows the past, so “tell” stays the same."
    zh: "didn't 已表示過去，後面的 tell 不用變。"
