form Give one word the rising intonation of a yes/no question
    sentence Wave_path
    real Start_seconds
    real End_seconds
endform

sound = Read from file: wave_path$
manipulation = To Manipulation: 0.01, 100, 400
pitchTier = Extract pitch tier
meanPitch = Get mean (points): 0, 0
Remove points between: start_seconds, end_seconds + 0.05
Add point: start_seconds, meanPitch * 0.95
Add point: end_seconds, meanPitch * 2 ^ (6 / 12)
selectObject: manipulation, pitchTier
Replace pitch tier
selectObject: manipulation
Get resynthesis (overlap-add)
Save as WAV file: wave_path$
