explanation:
  en: "Use the Present Continuous for something that is happening **right now**. It has started, and it is **not finished** yet. Look, Hop **is jumping**!"
  zh: "現在進行式用來說**現在正在做**的事。事情已經開始了，但**還未結束**。看，Hop 正在跳，就是 Hop **is jumping**！"
patterns:
  statement:
    parts: [subject, am/is/are, verb-ing]
    example: "{Mia|s} {is|a} {playing|v}."
  negative:
    parts: [subject, am/is/are, not, verb-ing]
    example: "{Mia|s} {is not|a} {playing|v}."
  question:
    parts: [am/is/are, subject, verb-ing]
    example: "{Is|a} {Mia|s} {playing|v}?"
signalWords:
  - {en: now, zh: 現在}
  - {en: right now, zh: 就在此刻}
  - {en: at the moment, zh: 此時此刻}
  - {en: Look!, zh: 看！}
  - {en: Listen!, zh: 聽！}
commonMistake:
  wrong: She playing the piano now.
  right: She is playing the piano now.
  reason:
    en: "“Playing” needs a helper. With “she”, put “is” before it."
    zh: "playing 前面不能缺少助動詞；she 配 is。"
examples:
  - text: "{I|s} {am|a} {eating|v} noodles now."
    verb: eat
    zh: 我現在正在吃麵。
    illustration: steaming-bowl
  - text: "{Amy|s} {is|a} {playing|v} the piano."
    verb: play
    zh: Amy 正在彈鋼琴。
    illustration: musical-keyboard
  - text: "Look! {The monkeys|s} {are|a} {climbing|v} a tree."
    verb: climb
    zh: 看！那些猴子正在爬樹。
    illustration: monkey
  - text: "{It|s} {is|a} {raining|v} right now."
    verb: rain
    zh: 現在正下着雨。
    illustration: cloud-with-rain
  - text: "{We|s} {are|a} {flying|v} a kite."
    verb: fly
    zh: 我們正在放風箏。
    illustration: kite
  - text: "{Tom|s} {is|a} {swimming|v} at the moment."
    verb: swim
    zh: Tom 此刻正在游泳。
    illustration: man-swimming
  - text: "Listen! {A bird|s} {is|a} {singing|v}."
    verb: sing
    zh: 聽！有一隻小鳥正在唱歌。
    illustration: bird
  - text: "{The baby|s} {is not|a} {sleeping|v} now."
    verb: sleep
    zh: 寶寶現在沒有在睡覺。
    illustration: baby
  - text: "{Are|a} {you|s} {making|v} a cake?"
    verb: make
    zh: 你正在做蛋糕嗎？
    illustration: birthday-cake
scenes:
  football:
    statement: {text: "{Hop|s} {is|a} {playing|v} football.", zh: Hop 現在正在踢足球。}
    negative: {text: "{Hop|s} {is not|a} {playing|v} football.", zh: Hop 現在沒有在踢足球。}
    question: {text: "{Is|a} {Hop|s} {playing|v} football?", zh: Hop 現在正在踢足球嗎？}
  eating:
    statement: {text: "{Hop|s} {is|a} {eating|v} carrots.", zh: Hop 現在正在吃紅蘿蔔。}
    negative: {text: "{Hop|s} {is not|a} {eating|v} carrots.", zh: Hop 現在沒有在吃紅蘿蔔。}
    question: {text: "{Is|a} {Hop|s} {eating|v} carrots?", zh: Hop 現在正在吃紅蘿蔔嗎？}
  painting:
    statement: {text: "{Hop|s} {is|a} {painting|v} pictures.", zh: Hop 現在正在畫畫。}
    negative: {text: "{Hop|s} {is not|a} {painting|v} pictures.", zh: Hop 現在沒有在畫畫。}
    question: {text: "{Is|a} {Hop|s} {painting|v} pictures?", zh: Hop 現在正在畫畫嗎？}
  riding:
    statement: {text: "{Hop|s} {is|a} {riding|v} a bike.", zh: Hop 現在正在騎單車。}
    negative: {text: "{Hop|s} {is not|a} {riding|v} a bike.", zh: Hop 現在沒有在騎單車。}
    question: {text: "{Is|a} {Hop|s} {riding|v} a bike?", zh: Hop 現在正在騎單車嗎？}
