import type { Kit } from '@/engine/pack';

import airTravel from './air-travel.json';
import bakery from './bakery.json';
import baking from './baking.json';
import bar from './bar.json';
import barber from './barber.json';
import books from './books.json';
import cafe from './cafe.json';
import cars from './cars.json';
import cats from './cats.json';
import cleaning from './cleaning.json';
import coffee from './coffee.json';
import commuting from './commuting.json';
import computers from './computers.json';
import cooking from './cooking.json';
import crafts from './crafts.json';
import cycling from './cycling.json';
import dance from './dance.json';
import dating from './dating.json';
import decor from './decor.json';
import diy from './diy.json';
import dogs from './dogs.json';
import drawing from './drawing.json';
import family from './family.json';
import fashion from './fashion.json';
import filmTv from './film-tv.json';
import florist from './florist.json';
import friends from './friends.json';
import gaming from './gaming.json';
import garden from './garden.json';
import general from './general.json';
import gifts from './gifts.json';
import groceries from './groceries.json';
import gym from './gym.json';
import hair from './hair.json';
import healthcare from './healthcare.json';
import hotels from './hotels.json';
import houseplants from './houseplants.json';
import housing from './housing.json';
import jewelry from './jewelry.json';
import jobHunting from './job-hunting.json';
import laundry from './laundry.json';
import makeup from './makeup.json';
import market from './market.json';
import money from './money.json';
import mornings from './mornings.json';
import music from './music.json';
import nails from './nails.json';
import office from './office.json';
import orders from './orders.json';
import organizing from './organizing.json';
import outdoors from './outdoors.json';
import parenting from './parenting.json';
import pets from './pets.json';
import phones from './phones.json';
import photography from './photography.json';
import remoteWork from './remote-work.json';
import restaurant from './restaurant.json';
import retail from './retail.json';
import running from './running.json';
import school from './school.json';
import sightseeing from './sightseeing.json';
import skincare from './skincare.json';
import streetFood from './street-food.json';
import studying from './studying.json';
import tattoo from './tattoo.json';
import teamSport from './team-sport.json';
import trades from './trades.json';
import wedding from './wedding.json';
import wellbeing from './wellbeing.json';
import yoga from './yoga.json';

export const kits: Kit[] = [
    airTravel,
    bakery,
    baking,
    bar,
    barber,
    books,
    cafe,
    cars,
    cats,
    cleaning,
    coffee,
    commuting,
    computers,
    cooking,
    crafts,
    cycling,
    dance,
    dating,
    decor,
    diy,
    dogs,
    drawing,
    family,
    fashion,
    filmTv,
    florist,
    friends,
    gaming,
    garden,
    general,
    gifts,
    groceries,
    gym,
    hair,
    healthcare,
    hotels,
    houseplants,
    housing,
    jewelry,
    jobHunting,
    laundry,
    makeup,
    market,
    money,
    mornings,
    music,
    nails,
    office,
    orders,
    organizing,
    outdoors,
    parenting,
    pets,
    phones,
    photography,
    remoteWork,
    restaurant,
    retail,
    running,
    school,
    sightseeing,
    skincare,
    streetFood,
    studying,
    tattoo,
    teamSport,
    trades,
    wedding,
    wellbeing,
    yoga,
];
