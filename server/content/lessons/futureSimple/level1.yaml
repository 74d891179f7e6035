- id: 1
  type: choice
  sentence: "I [will help] you tomorrow."
  subject: I
  person: I
  verb: help
  distractors:
    - helped
    - will helping
  reason:
    en: "“Tomorrow” is after now, so say “will help”."
    zh: "tomorrow 表示將來，用 will help。"

- id: 2
  type: choice
  sentence: "Grandma [will come] home soon."
  subject: Grandma
  person: he
  verb: come
  distractors:
    - will comes
    - coming
  reason:
    en: "“Soon” is after now. After “will”, “come” needs no s."
    zh: "soon 表示將來；will 後面的 come 不加 s。"

- id: 3
  type: blank
  sentence: "We [will visit] the zoo next Sunday."
  subject: We
  person: we
  verb: visit
  distractors:
    - visited
    - will visited
  reason:
    en: "“Next Sunday” is after now, so say “will visit”."
    zh: "next Sunday 表示將來，用 will visit。"

- id: 4
  type: choice
  sentence: "It [will be] sunny tomorrow."
  subject: It
  person: he
  verb: be
  distractors:
    - was
    - will is
  reason:
    en: "“Tomorrow” is after now. After “will”, use “be”."
    zh: "tomorrow 表示將來；will 後面用 be。"

- id: 5
  type: blank
  sentence: "Dad [will wash] the car later."
  subject: Dad
  person: he
  verb: wash
  distractors:
    - will washes
    - is wash
  reason:
    en: "“Later” is after now. After “will”, “wash” stays plain."
    zh: "later 表示將來；will 後面用原形 wash。"

- id: 6
  type: choice
  sentence: "I think Ben [will win] tomorrow."
  subject: Ben
  person: he
  verb: win
  distractors:
    - won
    - will wins
  reason:
    en: "This is a guess about “tomorrow”, so say “will win”."
    zh: "這是對明天的猜測，用 will win。"

- id: 7
  type: choice
  sentence: "Sit down, Grandpa. I [will carry] that."
  subject: I
  person: I
  verb: carry
  distractors:
    - will to carry
    - am carry
  reason:
    en: "This is an offer to help. “Will” goes straight before “carry”."
    zh: "主動提出幫忙，用 will 直接加 carry。"

- id: 8
  type: blank
  sentence: "Amy [will sing] for us tonight."
  subject: Amy
  person: he
  verb: sing
  distractors:
    - will singing
    - will sings
  reason:
    en: "After “will”, the verb stays plain: “will sing”."
    zh: "will 後面用動詞原形，所以是 will sing。"

- id: 9
  type: choice
  sentence: "You [will love] this story!"
  subject: You
  person: you
  verb: love
  distractors:
    - will loved
    - are love
  reason:
    en: "This is a guess about later. After “will”, “love” stays plain."
    zh: "這是猜測；will 後面用原形 love。"

- id: 10
  type: blank
  sentence: "The rain [will stop] soon."
  subject: The rain
  person: he
  verb: stop
  distractors:
    - will stops
    - stopping
  reason:
    en: "“Soon” is after now, so say “will stop”."
    zh: "soon 表示將來，所以用 will stop。"

- id: 11
  type: choice
  sentence: "My sister [will start] school next year."
  subject: My sister
  person: he
  verb: start
  distractors:
    - started
    - wills start
  reason:
    en: "“Next year” is after now. “Will” stays the same for everyone."
    zh: "next year 表示將來；will 不用加 s。"

- id: 12
  type: choice
  sentence: "These tadpoles [will become] frogs soon."
  subject: These tadpoles
  person: they
  verb: become
  distractors:
    - becomes
    - will became
  reason:
    en: "“Soon” is after now. After “will”, “become” stays plain."
    zh: "soon 表示將來；will 後面用原形 become。"

- id: 13
  type: blank
  sentence: "I [will tidy] my desk after dinner."
  subject: I
  person: I
  verb: tidy
  distractors:
    - am tidy
    - will tidied
  reason:
    en: "This is a promise for “after dinner”, so say “will tidy”."
    zh: "這是答應晚飯後做的事，用 will tidy。"

- id: 14
  type: choice
  sentence: "Mum [will buy] some mangoes tomorrow."
  subject: Mum
  person: he
  verb: buy
  distractors:
    - bought
    - will bought
  reason:
    en: "“Tomorrow” is after now, so say “will buy”."
    zh: "tomorrow 表示將來，用 will buy。"

- id: 15
  type: blank
  sentence: "They [will move] house next month."
  subject: They
  person: they
  verb: move
  distractors:
    - moved
    - will moving
  reason:
    en: "“Next month” is after now, so say “will move”."
    zh: "next month 表示將來，用 will move。"

- id: 16
  type: choice
  sentence: "One day, I [will drive] a tram."
  subject: I
  person: I
  verb: drive
  distractors:
    - will driving
    - drives
  reason:
    en: "“One day” is a dream for the future, so say “will drive”."
    zh: "這是將來的夢想，所以用 will drive。"

- id: 17
  type: choice
  sentence: "Miss Lee [will read] your story tomorrow."
  subject: Miss Lee
  person: he
  verb: read
  distractors:
    - will reads
    - was read
  reason:
    en: "“Tomorrow” is after now. After “will”, “read” needs no s."
    zh: "tomorrow 表示將來；read 不用加 s。"

- id: 18
  type: blank
  sentence: "Hurry! Your noodles [will get] cold."
  subject: Your noodles
  person: they
  verb: get
  distractors:
    - will got
    - gets
  reason:
    en: "This is a guess about later, so say “will get”."
    zh: "這是猜測稍後的情況，用 will get。"

- id: 19
  type: choice
  sentence: "We [will have] a barbecue next weekend."
  subject: We
  person: we
  verb: have
  distractors:
    - had
    - will has
  reason:
    en: "“Next weekend” is after now, so say “will have”."
    zh: "next weekend 表示將來，用 will have。"

- id: 20
  type: blank
  sentence: "Tom [will bring] his ball tomorrow."
  subject: Tom
  person: he
  verb: bring
  distractors:
    - brought
    - will brings
  reason:
    en: "“Tomorrow” is after now, so say “will bring”."
    zh: "tomorrow 表示將來，用 will bring。"

- id: 21
  type: choice
  sentence: "Don't worry. You [will feel] better soon."
  subject: You
  person: you
  verb: feel
  distractors:
    - will felt
    - feeling
  reason:
    en: "“Soon” is after now. After “will”, “feel” stays plain."
    zh: "soon 表示將來；will 後面用原形 feel。"

- id: 22
  type: choice
  sentence: "The new library [will open] next week."
  subject: The new library
  person: he
  verb: open
  distractors:
    - opened
    - will opens
  reason:
    en: "“Next week” is after now, so say “will open”."
    zh: "next week 表示將來，用 will open。"

- id: 23
  type: blank
  sentence: "She [will make] you a card later."
  subject: She
  person: he
  verb: make
  distractors:
    - will made
    - will to make
  reason:
    en: "“Later” is after now. “Will” goes straight before “make”."
    zh: "later 表示將來；will 直接加原形 make。"

- id: 24
  type: choice
  sentence: "I [will see] you next Monday!"
  subject: I
  person: I
  verb: see
  distractors:
    - saw
    - will saw
  reason:
    en: "“Next Monday” is after now, so say “will see”."
    zh: "next Monday 表示將來，用 will see。"

- id: 25
  type: blank
  sentence: "Our puppy [will learn] new tricks soon."
  subject: Our puppy
  person: he
  verb: learn
  distractors:
    - will learns
    - is learn
  reason:
    en: "“Soon” is after now. After “will”, “learn” needs no s."
    zh: "soon 表示將來；learn 不用加 s。"

- id: 26
  type: choice
  sentence: "Maybe robots [will cook] for us one day."
  subject: robots
  person: they
  verb: cook
  distractors:
    - will cooking
    - cooks
  reason:
    en: "“Maybe” and “one day” show a guess, so say “will cook”."
    zh: "Maybe 和 one day 表示猜測，用 will cook。"

- id: 27
  type: blank
  sentence: "My cousins [will stay] with us next summer."
  subject: My cousins
  person: they
  verb: stay
  distractors:
    - stayed
    - are stay
  reason:
    en: "“Next summer” is after now, so say “will stay”."
    zh: "next summer 表示將來，用 will stay。"

- id: 28
  type: choice
  sentence: "He [will need] a coat tomorrow."
  subject: He
  person: he
  verb: need
  distractors:
    - will needs
    - is need
  reason:
    en: "“Tomorrow” is after now. After “will”, “need” has no s."
    zh: "tomorrow 表示將來；need 不用加 s。"

- id: 29
  type: blank
  sentence: "Mia and I [will wait] for you here."
  subject: Mia and I
  person: we
  verb: wait
  distractors:
    - will waiting
    - waits
  reason:
    en: "This is a promise. After “will”, “wait” stays plain."
    zh: "這是承諾；will 後面用原形 wait。"

- id: 30
  type: choice
  sentence: "The moon [will look] very round tomorrow night."
  subject: The moon
  person: he
  verb: look
  distractors:
    - looked
    - will looked
  reason:
    en: "“Tomorrow night” is after now, so say “will look”."
    zh: "tomorrow night 表示將來，用 will look。"
