- id: 1
  type: choice
  sentence: "Ben [wasn't listening] when Miss Lee called his name."
  subject: Ben
  person: he
  verb: listen
  form: negative
  distractors:
    - weren't listening
    - didn't listening
    - isn't listening
  reason:
    en: "“Called” shows the past, and Ben goes with “wasn't listening”."
    zh: "called 表示過去；Ben 配 wasn't。"

- id: 2
  type: blank
  sentence: "I [was running] for the bus when I slipped."
  subject: I
  person: I
  verb: run
  reason:
    en: "“I” goes with “was”. Double the n in “run”: “running”."
    zh: "I 配 was；run 要重複 n 再加 ing。"

- id: 3
  type: choice
  sentence: "What [were you doing] at seven last night?"
  subject: you
  person: you
  verb: do
  form: question
  distractors:
    - was you doing
    - did you doing
    - are you doing
  reason:
    en: "“Last night” is over, and “you” goes with “were”."
    zh: "last night 表示過去；you 配 were。"

- id: 4
  type: blank
  sentence: "[Was it snowing] when you reached the mountain?"
  subject: it
  person: he
  verb: snow
  form: question
  reason:
    en: "To ask, put “Was” before “it”, then say “snowing”."
    zh: "問句把 Was 放在 it 前面，snow 加 ing。"

- id: 5
  type: choice
  sentence: "Mia [was riding] her bike when the rain began."
  subject: Mia
  person: he
  verb: ride
  distractors:
    - was rideing
    - were riding
    - is riding
  reason:
    en: "“Began” shows the past. Use “was”, and drop the e: “riding”."
    zh: "began 表示過去；用 was，ride 要去掉 e。"

- id: 6
  type: blank
  sentence: "We [weren't sleeping] when Mum opened the door."
  subject: We
  person: we
  verb: sleep
  form: negative
  reason:
    en: "“We” goes with “weren't”, and “sleep” needs ing."
    zh: "we 配 weren't，sleep 後面要加 ing。"

- id: 7
  type: choice
  sentence: "The children [were swimming] at three yesterday afternoon."
  subject: The children
  person: they
  verb: swim
  distractors:
    - were swiming
    - was swimming
    - swimming
  reason:
    en: "Children go with “were”. Double the m in “swim”: “swimming”."
    zh: "children 配 were；swim 要重複 m。"

- id: 8
  type: blank
  sentence: "Dad [was driving] through the tunnel when you phoned."
  subject: Dad
  person: he
  verb: drive
  reason:
    en: "Dad goes with “was”. Drop the e in “drive”: “driving”."
    zh: "Dad 配 was；drive 要去掉 e 再加 ing。"

- id: 9
  type: choice
  sentence: "[Was the dog barking] at midnight last night?"
  subject: the dog
  person: he
  verb: bark
  form: question
  distractors:
    - Were the dog barking
    - Did the dog barking
    - Was the dog bark
  reason:
    en: "One dog goes with “Was”, and “bark” needs ing."
    zh: "一隻狗配 Was，bark 後面要加 ing。"

- id: 10
  type: blank
  sentence: "Why [were the girls giggling] during yesterday's lesson?"
  subject: the girls
  person: they
  verb: giggle
  form: question
  reason:
    en: "The girls go with “were”. Drop the e: “giggling”."
    zh: "girls 配 were；giggle 去掉 e 再加 ing。"

- id: 11
  type: choice
  sentence: "I [wasn't looking], so I walked into a tree."
  subject: I
  person: I
  verb: look
  form: negative
  distractors:
    - am not looking
    - didn't looking
    - wasn't look
  reason:
    en: "“Walked” shows the past, and “I” goes with “wasn't looking”."
    zh: "walked 表示過去；I 配 wasn't looking。"

- id: 12
  type: blank
  sentence: "Our cat [was lying] in the sink this morning."
  subject: Our cat
  person: he
  verb: lie
  reason:
    en: "One cat goes with “was”. Change the ie in “lie” to y: “lying”."
    zh: "一隻貓配 was；lie 把 ie 改成 y 再加 ing。"

- id: 13
  type: choice
  sentence: "Where [was Amy going] when you met her?"
  subject: Amy
  person: he
  verb: go
  form: question
  distractors:
    - Amy was going
    - is Amy going
    - did Amy going
  reason:
    en: "“Met” shows the past. In this question, “was” comes before Amy."
    zh: "met 表示過去；問句把 was 放在 Amy 前面。"

- id: 14
  type: blank
  sentence: "The escalator [wasn't moving], so we took the lift."
  subject: The escalator
  person: he
  verb: move
  form: negative
  reason:
    en: "The escalator goes with “wasn't”. Drop the e: “moving”."
    zh: "扶手電梯配 wasn't；move 要去掉 e。"

- id: 15
  type: choice
  sentence: "Grandma [was chopping] onions when I came in."
  subject: Grandma
  person: he
  verb: chop
  distractors:
    - was choping
    - chopping
    - was chop
  reason:
    en: "Grandma goes with “was”. Double the p in “chop”: “chopping”."
    zh: "Grandma 配 was；chop 要重複 p 再加 ing。"

- id: 16
  type: blank
  sentence: "[Were they having] lunch when the fire alarm rang?"
  subject: they
  person: they
  verb: have
  form: question
  reason:
    en: "Put “Were” before “they”. Drop the e in “have”: “having”."
    zh: "用 Were 發問；have 要去掉 e 再加 ing。"

- id: 17
  type: choice
  sentence: "You [weren't smiling] when I took this photo."
  subject: You
  person: you
  verb: smile
  form: negative
  distractors:
    - wasn't smiling
    - weren't smileing
    - didn't smiling
  reason:
    en: "“You” goes with “weren't”. Drop the e in “smile”: “smiling”."
    zh: "you 配 weren't；smile 去掉 e 再加 ing。"

- id: 18
  type: blank
  sentence: "Two old men [were sitting] under the tree at noon."
  subject: Two old men
  person: they
  verb: sit
  reason:
    en: "Two men go with “were”. Double the t in “sit”: “sitting”."
    zh: "兩個人配 were；sit 要重複 t 再加 ing。"

- id: 19
  type: choice
  sentence: "[Were your cousins waiting] when your train arrived?"
  subject: your cousins
  person: they
  verb: wait
  form: question
  distractors:
    - Was your cousins waiting
    - Are your cousins waiting
    - Were your cousins wait
  reason:
    en: "“Arrived” shows the past. Cousins are “they”, so use “Were”."
    zh: "arrived 表示過去；cousins 配 Were。"

- id: 20
  type: blank
  sentence: "Tom [wasn't wearing] a coat, so he felt cold."
  subject: Tom
  person: he
  verb: wear
  form: negative
  reason:
    en: "Tom goes with “wasn't”, and “wear” needs ing."
    zh: "Tom 配 wasn't，wear 後面要加 ing。"

- id: 21
  type: choice
  sentence: "We [were making] paper boats when the bell rang."
  subject: We
  person: we
  verb: make
  distractors:
    - were makeing
    - are making
    - making
  reason:
    en: "“Rang” shows the past. Use “were”, and drop the e: “making”."
    zh: "rang 表示過去；用 were，make 要去掉 e。"

- id: 22
  type: blank
  sentence: "What [was Grandpa carrying] when you saw him?"
  subject: Grandpa
  person: he
  verb: carry
  form: question
  reason:
    en: "Put “was” before Grandpa. Keep the y in “carry”: “carrying”."
    zh: "用 was 發問；carry 保留 y，直接加 ing。"

- id: 23
  type: choice
  sentence: "The pandas [weren't doing] anything when we visited."
  subject: The pandas
  person: they
  verb: do
  form: negative
  distractors:
    - wasn't doing
    - aren't doing
    - not doing
  reason:
    en: "“Visited” shows the past, and the pandas go with “weren't”."
    zh: "visited 表示過去；pandas 配 weren't。"

- id: 24
  type: blank
  sentence: "The puppy [was digging] a hole when we found him."
  subject: The puppy
  person: he
  verb: dig
  reason:
    en: "One puppy goes with “was”. Double the g in “dig”: “digging”."
    zh: "一隻小狗配 was；dig 要重複 g 再加 ing。"

- id: 25
  type: choice
  sentence: "[Was I snoring] on the bus yesterday?"
  subject: I
  person: I
  verb: snore
  form: question
  distractors:
    - Am I snoring
    - Was I snoreing
    - Did I snoring
  reason:
    en: "Ask about “yesterday” with “Was I”. Drop the e: “snoring”."
    zh: "問昨天的事用 Was I；snore 要去掉 e。"

- id: 26
  type: blank
  sentence: "My brothers [weren't studying] at eight last night."
  subject: My brothers
  person: they
  verb: study
  form: negative
  reason:
    en: "“My brothers” go with “weren't”. Keep the y: “studying”."
    zh: "brothers 配 weren't；study 直接加 ing。"

- id: 27
  type: choice
  sentence: "While Mum [was tying] my shoelaces, I sneezed."
  subject: Mum
  person: he
  verb: tie
  distractors:
    - was tie
    - were tying
    - is tying
  reason:
    en: "“Sneezed” shows the past. Use “was”, and “tie” becomes “tying”."
    zh: "sneezed 表示過去；用 was，tie 變成 tying。"

- id: 28
  type: blank
  sentence: "She [was writing] in her diary at bedtime yesterday."
  subject: She
  person: he
  verb: write
  reason:
    en: "“She” goes with “was”. Drop the e in “write”: “writing”."
    zh: "she 配 was；write 要去掉 e 再加 ing。"

- id: 29
  type: choice
  sentence: "Our runners [were winning] until Ben dropped the baton."
  subject: Our runners
  person: they
  verb: win
  distractors:
    - were wining
    - was winning
    - are winning
  reason:
    en: "“Dropped” shows the past. Use “were”, and double the n: “winning”."
    zh: "dropped 表示過去；用 were，win 重複 n。"

- id: 30
  type: choice
  sentence: "Which game [were the twins playing] an hour ago?"
  subject: the twins
  person: they
  verb: play
  form: question
  distractors:
    - was the twins playing
    - are the twins playing
    - were the twins play
  reason:
    en: "“An hour ago” is in the past. Twins are “they”, so use “were”."
    zh: "an hour ago 表示過去；twins 配 were。"
