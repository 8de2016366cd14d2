import type {DemoPerson} from './types';

export const LOCALS = {
leila: {
name: "Leila", age: 28, bio: "I book bands for a rooftop in Graça and lead hikes to recover from it. If you come alone, find me. Introducing people is my favourite part.",extraPhotos: ["jazz", "hike", "market"],},
marta: {
name: "Marta", age: 63, bio: "Librarian for 35 years, now loose in the city with a sketchbook. I can still shush a room from the doorway.",extraPhotos: ["tiles", "clay"],},
ines: {
name: "Inês", age: 27, bio: "Ceramics teacher with a film camera. Happiest uphill, ideally with a pastry at the top.",extraPhotos: ["clay", "hike", "sea"],},
rafa: {
name: "Rafa", age: 30, bio: "I drive the 28 tram, so I’m probably in your holiday photos. This year I’m saying yes to things I know nothing about.",extraPhotos: ["dusk", "market", "sea"],romanticGender: 'man',},
tomas: {
name: "Tomás", age: 33, bio: "Maths teacher. I keep a spreadsheet of every bifana in Lisbon and I will defend the methodology.",extraPhotos: ["market"],},
sofia: {
name: "Sofia", age: 34, bio: "I restore azulejos, one square at a time. Walking anywhere with me takes twice as long. You’ll like it.",extraPhotos: ["tiles", "dusk"],romanticGender: 'woman',},
diego: {
name: "Diego", age: 32, bio: "Sound engineer with 900 records and no sofa. Priorities were set.",extraPhotos: ["vinyl", "disco"],romanticGender: 'man',},
clara: {
name: "Clara", age: 29, bio: "Subtitler. I’ve seen the first ten minutes of every film forty times. Looking for a quiz team that lacks a cinema person.",extraPhotos: ["talk"],romanticGender: 'woman',},
rosa: {
name: "Rosa", age: 45, bio: "Third generation behind the same market stall. I show affection by asking whether you’ve eaten.",extraPhotos: ["market", "dusk"],},
bruno: {
name: "Bruno", age: 24, bio: "Barber by day, loudest person at karaoke by night. The pink was a bet and I won.",extraPhotos: ["disco"],},
gil: {
name: "Gil", age: 38, bio: "Trail runner. Early starts, fast pace, few breaks.",},
nia: {
name: "Nia", age: 26, bio: "Marine biologist from Almada. In the sea every morning, all year. It’s only cold for the first minute.",extraPhotos: ["sea", "track"],romanticGender: 'woman',},
zoe: {
name: "Zoë", age: 27, bio: "Pastry chef, so my Friday night is a Monday. I dance like nobody is watching and I’m told that they are.",extraPhotos: ["disco", "market", "vinyl"],romanticGender: 'woman',},
luca: {
name: "Luca", age: 31, bio: "Bike mechanic in a city of seven hills. I mostly sell brake pads.",extraPhotos: ["hike"],romanticGender: 'man',},
omar: {
name: "Omar", age: 36, bio: "Night-shift nurse and father of twins. If I’m out, it took planning, and I intend to enjoy it.",extraPhotos: ["dusk"],},
alex: {
name: "Alex", age: 25, bio: "Tattoo apprentice. I draw pigeons, mostly. Quiet for the first half hour, then good luck.",extraPhotos: ["tiles", "vinyl"],romanticGender: 'nonbinary',},
} satisfies Record<string, DemoPerson>;
