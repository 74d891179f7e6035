- id: 1
  type: choice
  sentence: "At noon tomorrow, I [will be eating] lunch."
  subject: I
  person: I
  verb: eat
  distractors:
    - will eating
    - will been eating
  reason:
    en: "Lunch will be going on “at noon tomorrow”: “will be eating”."
    zh: "明天中午正在吃午餐，用 will be eating。"

- id: 2
  type: choice
  sentence: "Ben [will be sleeping] at eleven tonight."
  subject: Ben
  person: he
  verb: sleep
  distractors:
    - will be sleep
    - will is sleeping
  reason:
    en: "After “will be”, “sleep” needs ing: “will be sleeping”."
    zh: "will be 後面的 sleep 要加 ing。"

- id: 3
  type: blank
  sentence: "This time tomorrow, we [will be singing]."
  subject: we
  person: we
  verb: sing
  distractors:
    - will singing
    - were singing
  reason:
    en: "“This time tomorrow” is after now, so say “will be singing”."
    zh: "明天這個時候是將來，用 will be singing。"

- id: 4
  type: choice
  sentence: "Mum [will be working] all day tomorrow."
  subject: Mum
  person: he
  verb: work
  distractors:
    - will be works
    - has be working
  reason:
    en: "It goes on “all day tomorrow”, so say “will be working”."
    zh: "明天一整天都在工作，用 will be working。"

- id: 5
  type: blank
  sentence: "They [will be playing] tennis at four tomorrow."
  subject: They
  person: they
  verb: play
  distractors:
    - will are playing
    - will be play
  reason:
    en: "After “will”, use “be”, then “playing”."
    zh: "will 後面用 be，再加 playing。"

- id: 6
  type: choice
  sentence: "Grandma [will be waiting] when you arrive."
  subject: Grandma
  person: he
  verb: wait
  distractors:
    - was waiting
    - will be waited
  reason:
    en: "You have not arrived yet, so say “will be waiting”."
    zh: "你還未到達，所以用 will be waiting。"

- id: 7
  type: choice
  sentence: "Soon, you [will be reading] long books!"
  subject: you
  person: you
  verb: read
  distractors:
    - will reading
    - will are reading
  reason:
    en: "“Soon” is after now. Put “be” between “will” and “reading”."
    zh: "Soon 表示將來；will 後面不能漏了 be。"

- id: 8
  type: blank
  sentence: "It [will be raining] all morning tomorrow."
  subject: It
  person: he
  verb: rain
  distractors:
    - will be rains
    - will raining
  reason:
    en: "It goes on “all morning tomorrow”, so say “will be raining”."
    zh: "明天整個早上都下雨，用 will be raining。"

- id: 9
  type: choice
  sentence: "At seven tonight, Amy [will be doing] homework."
  subject: Amy
  person: he
  verb: do
  distractors:
    - will be does
    - wills be doing
  reason:
    en: "She will be in the middle of it “at seven”: “will be doing”."
    zh: "今晚七時她正在做功課，用 will be doing。"

- id: 10
  type: blank
  sentence: "I [will be helping] Dad tomorrow morning."
  subject: I
  person: I
  verb: help
  distractors:
    - will am helping
    - will be help
  reason:
    en: "After “will”, use “be”, not “am”, then “helping”."
    zh: "will 後面用 be，不用 am，再加 helping。"

- id: 11
  type: choice
  sentence: "We [will be watching] fireworks tomorrow night."
  subject: We
  person: we
  verb: watch
  distractors:
    - will watching
    - will be watch
  reason:
    en: "“Tomorrow night” is after now. Use “will be”, then “watching”."
    zh: "說的是明晚，用 will be 加 watching。"

- id: 12
  type: choice
  sentence: "The baby [will be walking] soon."
  subject: The baby
  person: he
  verb: walk
  distractors:
    - will is walking
    - be walking
  reason:
    en: "“Soon” is after now. After “will”, use “be”, not “is”."
    zh: "soon 表示將來；will 後面用 be，不用 is。"

- id: 13
  type: blank
  sentence: "Tom [will be painting] his room all afternoon."
  subject: Tom
  person: he
  verb: paint
  distractors:
    - will be paint
    - will painting
  reason:
    en: "It goes on “all afternoon”, so say “will be painting”."
    zh: "整個下午都在髹油漆，用 will be painting。"

- id: 14
  type: choice
  sentence: "This time next week, I [will be skiing]."
  subject: I
  person: I
  verb: ski
  distractors:
    - was skiing
    - will be ski
  reason:
    en: "“This time next week” is after now, so say “will be skiing”."
    zh: "下星期這個時候是將來，用 will be skiing。"

- id: 15
  type: blank
  sentence: "The pandas [will be resting] when we arrive."
  subject: The pandas
  person: they
  verb: rest
  distractors:
    - were resting
    - will be rest
  reason:
    en: "We have not arrived yet, so say “will be resting”."
    zh: "我們還未到達，所以用 will be resting。"

- id: 16
  type: choice
  sentence: "Miss Lee [will be teaching] at nine tomorrow."
  subject: Miss Lee
  person: he
  verb: teach
  distractors:
    - will be teaches
    - will teaching
  reason:
    en: "The lesson will be going on “at nine tomorrow”: “will be teaching”."
    zh: "明天九時正在教書，用 will be teaching。"

- id: 17
  type: choice
  sentence: "Look for me. I [will be wearing] red."
  subject: I
  person: I
  verb: wear
  distractors:
    - will am wearing
    - will be wear
  reason:
    en: "This is how I will look when you see me: “will be wearing”."
    zh: "到時我正穿着紅色衣服，用 will be wearing。"

- id: 18
  type: blank
  sentence: "She [will be cleaning] the cage at five."
  subject: She
  person: he
  verb: clean
  distractors:
    - will is cleaning
    - be cleaning
  reason:
    en: "After “will”, use “be”, not “is”, then “cleaning”."
    zh: "will 後面用 be，不用 is，再加 cleaning。"

- id: 19
  type: choice
  sentence: "My friends [will be hiking] all next Sunday."
  subject: My friends
  person: they
  verb: hike
  distractors:
    - will hiking
    - will are hiking
  reason:
    en: "It goes on “all next Sunday”, so say “will be hiking”."
    zh: "下星期日整天都在遠足，用 will be hiking。"

- id: 20
  type: blank
  sentence: "Tomorrow at dawn, the birds [will be calling]."
  subject: the birds
  person: they
  verb: call
  distractors:
    - were calling
    - will calling
  reason:
    en: "“Tomorrow at dawn” is after now, so say “will be calling”."
    zh: "明天清晨是將來，用 will be calling。"

- id: 21
  type: choice
  sentence: "In one hour, we [will be flying]."
  subject: we
  person: we
  verb: fly
  distractors:
    - will be flew
    - will flying
  reason:
    en: "“In one hour” is after now, so say “will be flying”."
    zh: "一小時後是將來，用 will be flying。"

- id: 22
  type: choice
  sentence: "Grandpa [will be drinking] tea at three tomorrow."
  subject: Grandpa
  person: he
  verb: drink
  distractors:
    - will be drinks
    - will been drinking
  reason:
    en: "After “will be”, “drink” needs ing: “will be drinking”."
    zh: "will be 後面的 drink 要加 ing。"

- id: 23
  type: blank
  sentence: "You [will be learning] French next year."
  subject: You
  person: you
  verb: learn
  distractors:
    - will are learning
    - will be learn
  reason:
    en: "It goes on “next year”. Use “will be”, then “learning”."
    zh: "說的是明年，用 will be 加 learning。"

- id: 24
  type: choice
  sentence: "The boys [will be drawing] during tomorrow's lesson."
  subject: The boys
  person: they
  verb: draw
  distractors:
    - will drawing
    - draws
  reason:
    en: "It goes on “during tomorrow's lesson”: “will be drawing”."
    zh: "明天上課時正在畫畫，用 will be drawing。"

- id: 25
  type: blank
  sentence: "Dad [will be washing] dishes after dinner."
  subject: Dad
  person: he
  verb: wash
  distractors:
    - will be washes
    - will washing
  reason:
    en: "Use “will be”, then add ing to “wash”: “will be washing”."
    zh: "先用 will be，再在 wash 後面加 ing。"

- id: 26
  type: choice
  sentence: "At sunset tomorrow, we [will be going] home."
  subject: we
  person: we
  verb: go
  distractors:
    - will be go
    - will going
  reason:
    en: "We will be on the way “at sunset tomorrow”: “will be going”."
    zh: "明天日落時正在回家，用 will be going。"

- id: 27
  type: blank
  sentence: "Mia [will be packing] her suitcase all evening."
  subject: Mia
  person: he
  verb: pack
  distractors:
    - will be pack
    - wills be packing
  reason:
    en: "It goes on “all evening”, so say “will be packing”."
    zh: "整個晚上都在收拾，用 will be packing。"

- id: 28
  type: choice
  sentence: "Our dog [will be staying] with Grandma tomorrow."
  subject: Our dog
  person: he
  verb: stay
  distractors:
    - will is staying
    - will be stay
  reason:
    en: "It goes on “tomorrow”. Use “will be”, then “staying”."
    zh: "說的是明天，用 will be 加 staying。"

- id: 29
  type: blank
  sentence: "I [will be thinking] of you tomorrow."
  subject: I
  person: I
  verb: think
  distractors:
    - was thinking
    - will thinking
  reason:
    en: "“Tomorrow” is after now, so say “will be thinking”."
    zh: "tomorrow 表示將來，用 will be thinking。"

- id: 30
  type: choice
  sentence: "Next spring, flowers [will be growing] here."
  subject: flowers
  person: they
  verb: grow
  distractors:
    - will growing
    - will be grow
  reason:
    en: "“Next spring” is after now, so say “will be growing”."
    zh: "Next spring 表示將來，用 will be growing。"
