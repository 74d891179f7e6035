- id: 1
  type: choice
  sentence: "Look at this tiny seed. One day, it [will grow] into a huge tree."
  subject: it
  person: he
  verb: grow
  distractors:
    - will grew
    - will grows
    - growing
  reason:
    en: "The seed is still tiny. “One day” is later, so say “will grow”."
    zh: "種子還很小，長大是將來的事，用 will grow。"

- id: 2
  type: blank
  sentence: "I can't find your pencil now, but I [will look] for it tomorrow."
  subject: I
  person: I
  verb: look
  contrast: pastSimple
  reason:
    en: "“Tomorrow” is after now, so say “will look”."
    zh: "tomorrow 表示將來，用 will look。"

- id: 3
  type: choice
  sentence: "We will have to cancel the picnic if it [rains] tomorrow."
  subject: it
  person: he
  verb: rain
  tense: presentSimple
  distractors:
    - will rain
    - rain
    - will rains
  reason:
    en: "This “if” part uses the Present Simple for later: “rains”."
    zh: "這裏 if 後面用簡單現在式表示將來：rains。"

- id: 4
  type: blank
  sentence: "Keep practising, Mia. I am sure you [will swim] like a fish one day."
  subject: you
  person: you
  verb: swim
  contrast: presentSimple
  reason:
    en: "“One day” shows a guess about the future, so say “will swim”."
    zh: "one day 表示對將來的猜測，用 will swim。"

- id: 5
  type: choice
  sentence: "Don't put the chocolate in your pocket, Ben, or it [will melt]."
  subject: it
  person: he
  verb: melt
  distractors:
    - melted
    - will melted
    - melting
  reason:
    en: "This warns about what comes next, so say “will melt”."
    zh: "提醒別人接着會發生甚麼事，用 will melt。"

- id: 6
  type: blank
  sentence: "Tom doesn't need a haircut this week because he [had] one yesterday."
  subject: he
  person: he
  verb: have
  tense: pastSimple
  contrast: futureSimple
  reason:
    en: "The haircut was “yesterday”, so say “had”."
    zh: "剪頭髮是昨天的事，所以用 had。"

- id: 7
  type: choice
  sentence: "Dad has a late meeting tomorrow, so he [won't be] home for dinner."
  subject: he
  person: he
  verb: be
  form: negative
  distractors:
    - isn't be
    - won't is
    - doesn't be
  reason:
    en: "The meeting is “tomorrow”, so say “won't be”."
    zh: "會議在明天，所以用 won't be。"

- id: 8
  type: blank
  sentence: "Let's give Grandma this scarf tomorrow. I think she [will like] it."
  subject: she
  person: he
  verb: like
  contrast: presentContinuous
  reason:
    en: "This is a guess about how she will feel “tomorrow”: “will like”."
    zh: "這是猜測她明天的感受，用 will like。"

- id: 9
  type: choice
  sentence: "My brother is only two, but next year he [will go] to kindergarten."
  subject: he
  person: he
  verb: go
  distractors:
    - went
    - will goes
    - go
  reason:
    en: "“Next year” is after now. After “will”, “go” stays plain."
    zh: "next year 表示將來；will 後面用原形 go。"

- id: 10
  type: choice
  sentence: "Look at my new goldfish! Mum [bought] it for me two days ago."
  subject: Mum
  person: he
  verb: buy
  tense: pastSimple
  distractors:
    - will buy
    - buys
    - will bought
  reason:
    en: "“Two days ago” is in the past, so say “bought”."
    zh: "two days ago 表示過去，用 bought。"

- id: 11
  type: blank
  sentence: "The judges are still thinking, so we [won't know] the winner until tomorrow."
  subject: we
  person: we
  verb: know
  form: negative
  contrast: pastSimple
  reason:
    en: "We must wait “until tomorrow”, so say “won't know”."
    zh: "要等到明天才知道，用 won't know。"

- id: 12
  type: choice
  sentence: "What do you think? [Will people live] on Mars a hundred years from now?"
  subject: people
  person: they
  verb: live
  form: question
  distractors:
    - Did people live
    - Does people live
    - Will people living
  reason:
    en: "“A hundred years from now” is the future, so ask with “Will”."
    zh: "一百年後是將來，所以用 Will 發問。"

- id: 13
  type: blank
  sentence: "I will give Amy your message as soon as she [comes] back."
  subject: she
  person: he
  verb: come
  tense: presentSimple
  contrast: futureSimple
  reason:
    en: "After “as soon as”, use the Present Simple for later: “comes”."
    zh: "as soon as 後面用簡單現在式表示將來。"

- id: 14
  type: choice
  sentence: "If you feed the monkeys tomorrow, they [will follow] you all the way home."
  subject: they
  person: they
  verb: follow
  distractors:
    - followed
    - will followed
    - follows
  reason:
    en: "This is what happens next if you feed them: “will follow”."
    zh: "這是明天餵猴子的結果，用 will follow。"

- id: 15
  type: blank
  sentence: "Your model plane is broken, but don't cry. Grandpa [will mend] it tomorrow."
  subject: Grandpa
  person: he
  verb: mend
  contrast: pastSimple
  reason:
    en: "It is still broken. The mending is “tomorrow”: “will mend”."
    zh: "爺爺明天才修理模型飛機，用 will mend。"

- id: 16
  type: choice
  sentence: "Thank you for lending me your comic. I [will give] it back next week."
  subject: I
  person: I
  verb: give
  distractors:
    - gave
    - will gave
    - am give
  reason:
    en: "This is a promise for “next week”, so say “will give”."
    zh: "這是答應下星期做的事，用 will give。"

- id: 17
  type: blank
  sentence: "Can you hear that noise? The workers [are drilling] outside at this very moment."
  subject: The workers
  person: they
  verb: drill
  tense: presentContinuous
  contrast: futureSimple
  reason:
    en: "We can hear it “at this very moment”, so say “are drilling”."
    zh: "此刻已經聽到聲音，所以用 are drilling。"

- id: 18
  type: choice
  sentence: "The typhoon is coming closer, so the ferries probably [won't run] tomorrow."
  subject: the ferries
  person: they
  verb: run
  form: negative
  distractors:
    - didn't run
    - won't ran
    - doesn't run
  reason:
    en: "“Probably” and “tomorrow” show a guess, so say “won't run”."
    zh: "這是對明天的猜測，用 won't run。"

- id: 19
  type: blank
  sentence: "These shoes fit you now, but I think they [will be] too small next year."
  subject: they
  person: they
  verb: be
  contrast: presentSimple
  reason:
    en: "This is a guess about “next year”, so say “will be”."
    zh: "這是對明年的猜測，用 will be。"

- id: 20
  type: choice
  sentence: "Ben will brush his teeth tonight before he [goes] to bed."
  subject: he
  person: he
  verb: go
  tense: presentSimple
  distractors:
    - will go
    - go
    - will goes
  reason:
    en: "After “before”, use the Present Simple for later: “goes”."
    zh: "before 後面用簡單現在式表示將來：goes。"

- id: 21
  type: blank
  sentence: "Your cousin has a long holiday next month. [Will she visit] Hong Kong then?"
  subject: she
  person: he
  verb: visit
  form: question
  contrast: pastSimple
  reason:
    en: "“Then” means next month, so ask “Will she visit”."
    zh: "then 指下個月，所以用 Will she visit。"

- id: 22
  type: choice
  sentence: "Where [will you work] when you grow up, Tom? At the zoo?"
  subject: you
  person: you
  verb: work
  form: question
  distractors:
    - did you work
    - will you worked
    - you will work
  reason:
    en: "“When you grow up” is the future, so ask “will you work”."
    zh: "長大後是將來，所以用 will you work。"

- id: 23
  type: blank
  sentence: "Nobody knows the answer yet, but we [will know] it by tomorrow."
  subject: we
  person: we
  verb: know
  contrast: presentContinuous
  reason:
    en: "We don't know yet. “By tomorrow” is after now, so say “will know”."
    zh: "現在還不知道，明天才知道，用 will know。"

- id: 24
  type: choice
  sentence: "We are going hiking again next week. Last week, we [saw] three wild cows."
  subject: we
  person: we
  verb: see
  tense: pastSimple
  distractors:
    - will see
    - see
    - will saw
  reason:
    en: "This part is about “last week”, so say “saw”."
    zh: "這部分說的是上星期，所以用 saw。"

- id: 25
  type: blank
  sentence: "My baby sister has no teeth yet, but she [will have] some soon."
  subject: she
  person: he
  verb: have
  contrast: presentSimple
  reason:
    en: "She has none “yet”. “Soon” is after now: “will have”."
    zh: "她還未長牙，soon 表示將來，用 will have。"

- id: 26
  type: choice
  sentence: "Let's hide behind the curtain. Mia [won't find] us there when she comes in."
  subject: Mia
  person: he
  verb: find
  form: negative
  distractors:
    - didn't find
    - won't finds
    - won't found
  reason:
    en: "Mia has not come in yet. This is a guess: “won't find”."
    zh: "Mia 還未進來，這是猜測，用 won't find。"

- id: 27
  type: blank
  sentence: "I will never forget last Christmas, when we [went] skiing for the first time."
  subject: we
  person: we
  verb: go
  tense: pastSimple
  contrast: futureSimple
  reason:
    en: "The skiing was “last Christmas”, so say “went”."
    zh: "滑雪是上一個聖誕節的事，所以用 went。"

- id: 28
  type: choice
  sentence: "If Amy saves five dollars every day, she [will have] enough for the puzzle soon."
  subject: she
  person: he
  verb: have
  distractors:
    - had
    - will has
    - having
  reason:
    en: "“Soon” is after now. After “will”, use “have”, not “has”."
    zh: "soon 表示將來；will 後面用原形 have。"

- id: 29
  type: blank
  sentence: "I have a new magic trick. [Will you watch] me at the show tomorrow?"
  subject: you
  person: you
  verb: watch
  form: question
  contrast: pastSimple
  reason:
    en: "The show is “tomorrow”, so ask “Will you watch”."
    zh: "表演在明天，所以用 Will you watch。"

- id: 30
  type: choice
  sentence: "The bus is very slow today. I hope we [won't miss] the start of the film."
  subject: we
  person: we
  verb: miss
  form: negative
  distractors:
    - won't missed
    - not will miss
    - aren't miss
  reason:
    en: "This is a hope about later. After “won't”, “miss” stays plain."
    zh: "這是對將來的期望；won't 後面用原形 miss。"
