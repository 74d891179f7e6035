- id: 1
  type: choice
  sentence: "Ben [doesn't like] bitter melon."
  subject: Ben
  person: he
  verb: like
  form: negative
  distractors:
    - don't like
    - doesn't likes
    - isn't like
  reason:
    en: "Ben is a “he”, so use “doesn't”. Then “like” needs no s."
    zh: "Ben 配 doesn't，後面的 like 不加 s。"

- id: 2
  type: blank
  sentence: "Amy [watches] cartoons after dinner."
  subject: Amy
  person: he
  verb: watch
  reason:
    en: "Amy is a “she”, and “watch” ends in ch, so add es."
    zh: "Amy 即是 she；watch 以 ch 結尾，要加 es。"

- id: 3
  type: choice
  sentence: "[Do you walk] to school?"
  subject: you
  person: you
  verb: walk
  form: question
  distractors:
    - Does you walk
    - Are you walk
  reason:
    en: "To ask with “you”, start with “Do”."
    zh: "主語是 you，問句用 Do 開頭。"

- id: 4
  type: blank
  sentence: "Snakes [don't wear] shoes."
  subject: Snakes
  person: they
  verb: wear
  form: negative
  reason:
    en: "Snakes are “they”, so say “don't wear”."
    zh: "Snakes 即是 they，所以用 don't wear。"

- id: 5
  type: choice
  sentence: "My brother [studies] English every evening."
  subject: My brother
  person: he
  verb: study
  distractors:
    - studys
    - study
  reason:
    en: "With “my brother”, change the y in “study” to ies."
    zh: "My brother 即是 he，study 要把 y 改成 ies。"

- id: 6
  type: blank
  sentence: "[Does your cat eat] fish?"
  subject: your cat
  person: he
  verb: eat
  form: question
  reason:
    en: "“Your cat” is one animal, so ask with “Does” and keep “eat”."
    zh: "Your cat 是一隻貓，用 Does 發問，eat 不變。"

- id: 7
  type: choice
  sentence: "We [don't go] to school on Sundays."
  subject: We
  person: we
  verb: go
  form: negative
  distractors:
    - doesn't go
    - aren't go
    - not go
  reason:
    en: "“We” goes with “don't”: “don't go”."
    zh: "主語是 we，否定句用 don't go。"

- id: 8
  type: blank
  sentence: "The baby [cries] when she is hungry."
  subject: The baby
  person: he
  verb: cry
  reason:
    en: "The baby is a “she”, so change the y in “cry” to ies."
    zh: "這個寶寶是 she，cry 要把 y 改成 ies。"

- id: 9
  type: choice
  sentence: "Where [does Miss Lee keep] her stickers?"
  subject: Miss Lee
  person: he
  verb: keep
  form: question
  distractors:
    - do Miss Lee keep
    - does Miss Lee keeps
    - is Miss Lee keep
  reason:
    en: "Miss Lee is a “she”, so use “does”. Then “keep” needs no s."
    zh: "Miss Lee 配 does，後面的 keep 不加 s。"

- id: 10
  type: blank
  sentence: "Dad [goes] to work by ferry."
  subject: Dad
  person: he
  verb: go
  reason:
    en: "Dad is a “he”, so “go” becomes “goes”."
    zh: "Dad 即是 he，所以 go 要變成 goes。"

- id: 11
  type: choice
  sentence: "Tom [washes] the dishes at weekends."
  subject: Tom
  person: he
  verb: wash
  distractors:
    - washs
    - wash
  reason:
    en: "Tom is a “he”, and “wash” ends in sh, so add es."
    zh: "Tom 即是 he；wash 以 sh 結尾，要加 es。"

- id: 12
  type: blank
  sentence: "Grandma [doesn't drink] coffee."
  subject: Grandma
  person: he
  verb: drink
  form: negative
  reason:
    en: "Grandma is a “she”, so use “doesn't”. Then “drink” needs no s."
    zh: "Grandma 配 doesn't，drink 不加 s。"

- id: 13
  type: choice
  sentence: "[Does this tram stop] at the market?"
  subject: this tram
  person: he
  verb: stop
  form: question
  distractors:
    - Do this tram stop
    - Does this tram stops
    - Is this tram stops
  reason:
    en: "“This tram” is an “it”, so use “Does”. Then “stop” needs no s."
    zh: "這輛電車即是 it，用 Does 發問，stop 不加 s。"

- id: 14
  type: blank
  sentence: "What [do pandas eat] for breakfast?"
  subject: pandas
  person: they
  verb: eat
  form: question
  reason:
    en: "Pandas are “they”, so ask with “do”."
    zh: "Pandas 即是 they，所以用 do 發問。"

- id: 15
  type: choice
  sentence: "I [don't know] the answer."
  subject: I
  person: I
  verb: know
  form: negative
  distractors:
    - am not know
    - doesn't know
    - not know
  reason:
    en: "“I” goes with “don't”: “don't know”."
    zh: "主語是 I，否定句用 don't know。"

- id: 16
  type: blank
  sentence: "A spider [has] eight legs."
  subject: A spider
  person: he
  verb: have
  reason:
    en: "A spider is an “it”, so “have” becomes “has”."
    zh: "一隻蜘蛛即是 it，所以 have 要變成 has。"

- id: 17
  type: choice
  sentence: "Mia [plays] the violin very well."
  subject: Mia
  person: he
  verb: play
  distractors:
    - plaies
    - playes
    - play
  reason:
    en: "Mia is a “she”. “Play” ends in ay, so just add s."
    zh: "Mia 即是 she；play 以 ay 結尾，只要加 s。"

- id: 18
  type: blank
  sentence: "I [don't eat] sweets before bed."
  subject: I
  person: I
  verb: eat
  form: negative
  reason:
    en: "“I” goes with “don't”: “don't eat”."
    zh: "主語是 I，否定句用 don't eat。"

- id: 19
  type: choice
  sentence: "[Are your shoes] new?"
  subject: your shoes
  person: they
  verb: be
  form: question
  distractors:
    - Is your shoes
    - Do your shoes
  reason:
    en: "“Your shoes” are “they”, so ask with “Are”."
    zh: "Your shoes 即是 they，所以用 Are 發問。"

- id: 20
  type: blank
  sentence: "Miss Wong [teaches] us music."
  subject: Miss Wong
  person: he
  verb: teach
  reason:
    en: "Miss Wong is a “she”, and “teach” ends in ch, so add es."
    zh: "Miss Wong 即是 she；teach 以 ch 結尾，加 es。"

- id: 21
  type: choice
  sentence: "My sister [does] her homework before dinner."
  subject: My sister
  person: he
  verb: do
  distractors:
    - dos
    - do
    - doing
  reason:
    en: "“My sister” is a “she”, so “do” becomes “does”."
    zh: "My sister 即是 she，do 要變成 does。"

- id: 22
  type: blank
  sentence: "When [does the art class start] on Saturdays?"
  subject: the art class
  person: he
  verb: start
  form: question
  reason:
    en: "The art class is an “it”, so ask with “does” and keep “start”."
    zh: "美術班即是 it，用 does 發問，start 不變。"

- id: 23
  type: choice
  sentence: "The children [carry] their own school bags."
  subject: The children
  person: they
  verb: carry
  distractors:
    - carries
    - carrys
  reason:
    en: "“Children” means more than one child, so “carry” stays the same."
    zh: "Children 指多個孩子，carry 保持原形。"

- id: 24
  type: blank
  sentence: "Our parrot [flies] around the flat every morning."
  subject: Our parrot
  person: he
  verb: fly
  reason:
    en: "“Our parrot” is one bird, so change the y in “fly” to ies."
    zh: "這是一隻鸚鵡，fly 要把 y 改成 ies。"

- id: 25
  type: choice
  sentence: "A goldfish [doesn't have] any legs."
  subject: A goldfish
  person: he
  verb: have
  form: negative
  distractors:
    - doesn't has
    - don't has
    - don't have
  reason:
    en: "A goldfish is an “it”, so use “doesn't”, then “have”."
    zh: "一條金魚配 doesn't，後面用原形 have。"

- id: 26
  type: blank
  sentence: "[Do your friends play] badminton?"
  subject: your friends
  person: they
  verb: play
  form: question
  reason:
    en: "“Your friends” are “they”, so ask with “Do”."
    zh: "Your friends 即是 they，用 Do 發問。"

- id: 27
  type: choice
  sentence: "How often [do they clean] the fish tank?"
  subject: they
  person: they
  verb: clean
  form: question
  distractors:
    - does they clean
    - do they cleans
    - they cleaning
  reason:
    en: "With “they”, ask with “do” and keep “clean”."
    zh: "主語是 they，用 do 發問，clean 不變。"

- id: 28
  type: choice
  sentence: "Tomatoes [aren't] blue."
  subject: Tomatoes
  person: they
  verb: be
  form: negative
  distractors:
    - isn't
    - don't
    - doesn't
  reason:
    en: "Tomatoes are “they”, so say “aren't” before “blue”."
    zh: "Tomatoes 即是 they，所以用 aren't。"

- id: 29
  type: blank
  sentence: "This toy robot [doesn't talk]."
  subject: This toy robot
  person: he
  verb: talk
  form: negative
  reason:
    en: "The robot is an “it”, so use “doesn't”. Then “talk” needs no s."
    zh: "機械人即是 it，用 doesn't，talk 不加 s。"

- id: 30
  type: choice
  sentence: "Grandpa [fixes] our broken toys."
  subject: Grandpa
  person: he
  verb: fix
  distractors:
    - fixs
    - fix
    - is fix
  reason:
    en: "Grandpa is a “he”, and “fix” ends in x, so add es."
    zh: "Grandpa 即是 he；fix 以 x 結尾，要加 es。"
