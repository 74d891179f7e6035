explanation:
  en: "Use the Present Simple for things we do **again and again**, and things that are **always true**. I play every day, and Hop **plays** every day too! The verb **be** is special: I **am**, you **are**, Hop **is**."
  zh: "簡單現在式用來說**經常做**的事，以及**一直都是這樣**的事。我每天都玩，用 play；Hop 也每天都玩，就要用 **plays**！動詞 **be** 很特別：I **am**、you **are**、Hop **is**。"
patterns:
  statement:
    parts: [subject, verb(-s)]
    example: "{Mia|s} {plays|v}."
  negative:
    parts: [subject, do/does, not, verb]
    example: "{Mia|s} {does not|a} {play|v}."
  question:
    parts: [do/does, subject, verb]
    example: "{Does|a} {Mia|s} {play|v}?"
bePatterns:
  statement:
    parts: [subject, be (am/is/are)]
    example: "{Mia|s} {is|v} happy."
  negative:
    parts: [subject, be (am/is/are), not]
    example: "{Mia|s} {is|v} {not|a} happy."
  question:
    parts: [be (am/is/are), subject]
    example: "{Is|v} {Mia|s} happy?"
signalWords:
  - {en: every day, zh: 每天}
  - {en: always, zh: 總是}
  - {en: usually, zh: 通常}
  - {en: often, zh: 經常}
  - {en: sometimes, zh: 有時}
  - {en: never, zh: 從不}
commonMistake:
  wrong: He go to school every day.
  right: He goes to school every day.
  reason:
    en: "With he, she or it, “go” becomes “goes”."
    zh: "主語是 he、she 或 it 時，go 要變成 goes。"
examples:
  - text: "{I|s} {drink|v} milk every morning."
    verb: drink
    zh: 我每天早上都喝牛奶。
    illustration: glass-of-milk
  - text: "{Ben|s} {plays|v} football on Saturdays."
    verb: play
    zh: Ben 每逢星期六都踢足球。
    illustration: soccer-ball
  - text: "{Pandas|s} {eat|v} bamboo."
    verb: eat
    zh: 熊貓吃竹子。
    illustration: panda
  - text: "{Mia|s} {goes|v} to school by bus."
    verb: go
    zh: Mia 平日乘巴士上學。
    illustration: bus
  - text: "{We|s} {brush|v} our teeth twice a day."
    verb: brush
    zh: 我們每天刷牙兩次。
    illustration: toothbrush
  - text: "{The sun|s} {rises|v} in the east."
    verb: rise
    zh: 太陽從東方升起。
    illustration: sunrise
  - text: "{Penguins|s} {do not|a} {fly|v}."
    verb: fly
    zh: 企鵝不會飛。
    illustration: penguin
  - text: "{My cat|s} {does not|a} {like|v} baths."
    verb: like
    zh: 我的貓不喜歡洗澡。
    illustration: cat
  - text: "{Does|a} {Grandpa|s} {drink|v} tea every day?"
    verb: drink
    zh: 爺爺每天都喝茶嗎？
    illustration: teacup-without-handle
  - text: "{Hop|s} {is|v} {not|a} a bear."
    verb: be
    zh: Hop 不是一隻熊。
    illustration: bear
scenes:
  football:
    statement: {text: "{Hop|s} {plays|v} football.", zh: Hop 平時會踢足球。}
    negative: {text: "{Hop|s} {does not|a} {play|v} football.", zh: Hop 平時不踢足球。}
    question: {text: "{Does|a} {Hop|s} {play|v} football?", zh: Hop 平時踢足球嗎？}
  eating:
    statement: {text: "{Hop|s} {eats|v} carrots.", zh: Hop 平時會吃紅蘿蔔。}
    negative: {text: "{Hop|s} {does not|a} {eat|v} carrots.", zh: Hop 平時不吃紅蘿蔔。}
    question: {text: "{Does|a} {Hop|s} {eat|v} carrots?", zh: Hop 平時吃紅蘿蔔嗎？}
  painting:
    statement: {text: "{Hop|s} {paints|v} pictures.", zh: Hop 平時會畫畫。}
    negative: {text: "{Hop|s} {does not|a} {paint|v} pictures.", zh: Hop 平時不畫畫。}
    question: {text: "{Does|a} {Hop|s} {paint|v} pictures?", zh: Hop 平時畫畫嗎？}
  riding:
    statement: {text: "{Hop|s} {rides|v} a bike.", zh: Hop 平時會騎單車。}
    negative: {text: "{Hop|s} {does not|a} {ride|v} a bike.", zh: Hop 平時不騎單車。}
    question: {text: "{Does|a} {Hop|s} {ride|v} a bike?", zh: Hop 平時騎單車嗎？}
