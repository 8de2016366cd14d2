import type {DemoPerson} from './types';

export const NEWCOMERS = {
maya: {
name: "Maya", age: 28, bio: "Moved here for a job drawing maps and still get lost in Alfama. Up for live music, early hikes and anything that ends in a bakery.",extraPhotos: ["hike", "tiles", "sea"],romanticGender: 'woman',},
amara: {
name: "Amara", age: 29, bio: "Architect, lately of Lagos and London. Three weeks in. I own one pan and know one person, and he’s my landlord.",extraPhotos: ["jazz", "market"],},
yuki: {
name: "Yuki", age: 26, bio: "I make sound effects for video games. If I’m holding a microphone up to a drainpipe, it’s work.",extraPhotos: ["vinyl", "hike"],},
dev: {
name: "Dev", age: 31, bio: "Retired bassist, active snack sharer. I run a comedy night because nobody else would book me.",extraPhotos: ["comedy", "jazz"],romanticGender: 'man',},
kofi: {
name: "Kofi", age: 30, bio: "Physio from Accra. I organise things: the car, the table, the group photo. Please sit up straight.",extraPhotos: ["sea", "market"],},
elsa: {
name: "Elsa", age: 58, bio: "Sold the house in Malmö and kept the bicycle. Starting over is more fun than I was warned.",extraPhotos: ["dusk", "clay"],},
theo: {
name: "Theo", age: 29, bio: "Sailing instructor. Came for one summer, four summers ago. Good at knots, risotto and leaving parties last.",extraPhotos: ["sea", "jazz", "dusk"],romanticGender: 'man',},
aiko: {
name: "Aiko", age: 30, bio: "Training for a half marathon at a pace best described as conversational. I bring oranges.",extraPhotos: ["track", "hike"],romanticGender: 'woman',},
arjun: {
name: "Arjun", age: 35, bio: "Second start-up, first hobby. Ask me about anything but work. Try chai, cricket or my sourdough’s decline.",extraPhotos: ["talk"],},
hana: {
name: "Hana", age: 27, bio: "Botanist from Brno. I will stop the whole group to look at a fern, and the whole group will thank me.",extraPhotos: ["hike"],},
henrik: {
name: "Henrik", age: 37, bio: "Furniture maker. I turn over chairs in restaurants to see the joints. My Portuguese is 90% names of wood.",extraPhotos: ["clay"],romanticGender: 'man',},
imani: {
name: "Imani", age: 28, bio: "Data analyst with a kizomba habit. First on the dance floor so that you don’t have to be.",extraPhotos: ["disco", "jazz"],romanticGender: 'woman',},
kenji: {
name: "Kenji", age: 33, bio: "Cook. Once a month I put six strangers round my table and see what happens. Two weddings so far.",extraPhotos: ["market", "clay"],romanticGender: 'man',},
priya: {
name: "Priya", age: 32, bio: "Remote editor who needs reasons to leave the flat. Will trade proofreading for a belay.",extraPhotos: ["hike", "tiles"],},
sam: {
name: "Sam", age: 26, bio: "Learning to surf, to cook and to conjugate. Currently falling off all three.",extraPhotos: ["sea"],romanticGender: 'nonbinary',},
nico: {
name: "Nico", age: 27, bio: "Promoter. Guest lists, VIP tables, festival passes. I know a guy.",},
} satisfies Record<string, DemoPerson>;
