import type { Kit } from '@/engine/pack';

import appliances from './appliances.json';
import bakery from './bakery.json';
import baking from './baking.json';
import ballGames from './ball-games.json';
import bar from './bar.json';
import breakfast from './breakfast.json';
import camping from './camping.json';
import campus from './campus.json';
import cars from './cars.json';
import cat from './cat.json';
import cleaning from './cleaning.json';
import coffee from './coffee.json';
import commute from './commute.json';
import cooking from './cooking.json';
import crafts from './crafts.json';
import cycling from './cycling.json';
import dance from './dance.json';
import dating from './dating.json';
import delivery from './delivery.json';
import dog from './dog.json';
import exams from './exams.json';
import family from './family.json';
import festivals from './festivals.json';
import fishing from './fishing.json';
import florist from './florist.json';
import fragrance from './fragrance.json';
import freelance from './freelance.json';
import friends from './friends.json';
import gadgets from './gadgets.json';
import gaming from './gaming.json';
import general from './general.json';
import groceries from './groceries.json';
import gym from './gym.json';
import hair from './hair.json';
import hanfu from './hanfu.json';
import healthcare from './healthcare.json';
import homeDecor from './home-decor.json';
import hotels from './hotels.json';
import hotpot from './hotpot.json';
import interviews from './interviews.json';
import jewellery from './jewellery.json';
import lightMeals from './light-meals.json';
import livingAlone from './living-alone.json';
import makeup from './makeup.json';
import marketStall from './market-stall.json';
import milkTea from './milk-tea.json';
import money from './money.json';
import music from './music.json';
import nails from './nails.json';
import nightMarket from './night-market.json';
import noodles from './noodles.json';
import office from './office.json';
import onlineShop from './online-shop.json';
import organising from './organising.json';
import outfits from './outfits.json';
import painting from './painting.json';
import parenting from './parenting.json';
import photography from './photography.json';
import plants from './plants.json';
import produce from './produce.json';
import reading from './reading.json';
import renovation from './renovation.json';
import renting from './renting.json';
import restaurant from './restaurant.json';
import running from './running.json';
import selfGrowth from './self-growth.json';
import skincare from './skincare.json';
import sleep from './sleep.json';
import smallPets from './small-pets.json';
import snacks from './snacks.json';
import software from './software.json';
import storefront from './storefront.json';
import tea from './tea.json';
import toys from './toys.json';
import travel from './travel.json';
import village from './village.json';
import watching from './watching.json';
import wedding from './wedding.json';
import wellness from './wellness.json';
import yoga from './yoga.json';

export const kits: Kit[] = [
    appliances,
    bakery,
    baking,
    ballGames,
    bar,
    breakfast,
    camping,
    campus,
    cars,
    cat,
    cleaning,
    coffee,
    commute,
    cooking,
    crafts,
    cycling,
    dance,
    dating,
    delivery,
    dog,
    exams,
    family,
    festivals,
    fishing,
    florist,
    fragrance,
    freelance,
    friends,
    gadgets,
    gaming,
    general,
    groceries,
    gym,
    hair,
    hanfu,
    healthcare,
    homeDecor,
    hotels,
    hotpot,
    interviews,
    jewellery,
    lightMeals,
    livingAlone,
    makeup,
    marketStall,
    milkTea,
    money,
    music,
    nails,
    nightMarket,
    noodles,
    office,
    onlineShop,
    organising,
    outfits,
    painting,
    parenting,
    photography,
    plants,
    produce,
    reading,
    renovation,
    renting,
    restaurant,
    running,
    selfGrowth,
    skincare,
    sleep,
    smallPets,
    snacks,
    software,
    storefront,
    tea,
    toys,
    travel,
    village,
    watching,
    wedding,
    wellness,
    yoga,
];
